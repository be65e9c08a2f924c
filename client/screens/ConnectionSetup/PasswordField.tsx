import { IconButton } from '@/components/IconButton';
import { useTranslate } from '@/hooks/useTranslate';
import { useState, type ReactElement } from 'react';
import { FormField } from './FormField';

export function PasswordField(): ReactElement {
  const t = useTranslate();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      name="password"
      secureTextEntry={!isRevealed}
      accessory={
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off' : 'eye'}
          label={t(isRevealed ? 'setup:password.hide' : 'setup:password.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
