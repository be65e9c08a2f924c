import { Footnote } from '@/components/Footnote';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormField } from './FormField';
import { PasswordField } from './PasswordField';

export function RemoteSection({ isOptional }: { isOptional: boolean }): ReactElement {
  const t = useTranslate();
  const { setFocus } = useFormContext();
  return (
    <>
      <SectionLabel
        title={t('setup:sections.remote')}
        detail={isOptional ? t('setup:sections.optional') : undefined}
      />
      <ListGroup>
        <FormField
          name="systemName"
          placeholder={t('setup:example', { value: 'Pentair: 0A-1B-2C' })}
          autoCapitalize="characters"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField />
      </ListGroup>
      <Footnote>{t('setup:password.hint')}</Footnote>
    </>
  );
}
