import { AppText } from '@/components/AppText';
import { TextField } from '@/components/TextField';
import type { NamedControl } from '@/hooks/useControls';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { isSameName, MAX_ALIAS_LENGTH, parseAlias } from '@shared/domain/circuits/alias';
import { use, useState, type ReactElement } from 'react';
import { ControlsContext } from './ControlsContext';

interface AliasFieldProps {
  control: NamedControl;
  /** Text that was too long to save. The list holds it, because this field unmounts with its row. */
  unsavedText: string | undefined;
  onUnsavedTextChange(text: string | undefined): void;
}

/** Saves each valid edit at once, so leaving the field or closing the app loses nothing. */
export function AliasField({ control, unsavedText, onUnsavedTextChange }: AliasFieldProps): ReactElement {
  const t = useTranslate();
  const { circuitSettings } = useServices();
  const [text, setText] = useState(unsavedText ?? control.alias ?? '');
  const [aliasBeforeEdit, setAliasBeforeEdit] = useState(control.alias ?? '');
  const { characterCount, isTooLong } = parseAlias(text);
  const namesake = use(ControlsContext).find(
    ({ controlId, name }) => controlId !== control.controlId && isSameName(name, control.name),
  );

  const getError = (): string | undefined => {
    if (isTooLong) {
      return t('circuits:alias.tooLong', { max: MAX_ALIAS_LENGTH });
    }
    return control.alias && namesake ? t('circuits:alias.duplicate', { name: namesake.name }) : undefined;
  };

  const handleChange = (nextText: string): void => {
    const isRejected = parseAlias(nextText).isTooLong;
    setText(nextText);
    // Earlier keystrokes have saved a prefix of `nextText`, which must not remain as a truncated alias.
    circuitSettings.renameControl(control.controlId, isRejected ? aliasBeforeEdit : nextText);
    onUnsavedTextChange(isRejected ? nextText : undefined);
  };

  return (
    <TextField
      appearance="outlined"
      label={t('circuits:alias.label')}
      placeholder={t('circuits:alias.placeholder')}
      accessibilityHint={t('circuits:alias.hint')}
      value={text}
      onChangeText={handleChange}
      onFocus={() => setAliasBeforeEdit(control.alias ?? '')}
      error={getError()}
      accessory={
        <AppText variant="secondary" color={isTooLong ? 'danger' : 'secondaryText'}>
          {`${characterCount}/${MAX_ALIAS_LENGTH}`}
        </AppText>
      }
      autoCapitalize="sentences"
      autoComplete="off"
      returnKeyType="done"
    />
  );
}
