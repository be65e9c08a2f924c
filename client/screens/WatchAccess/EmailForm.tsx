import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { ListGroup } from '@/components/ListGroup';
import { TextField } from '@/components/TextField';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { hasErrorCode } from '@/services/watchAccess/ServerError';
import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@shared/domain/input/signIn';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { FailureBanner } from './FailureBanner';

const resolver = zodResolver(z.object({ email: emailSchema }));

export function EmailForm({ initialEmail }: { initialEmail: string }): ReactElement {
  const t = useTranslate();
  const { watchAccess } = useServices();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: initialEmail } });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'email' });
  const request = useMutation({
    mutationFn: (email: string) => watchAccess.requestCode(email),
  });
  const submitForm = handleSubmit(({ email }) => {
    if (!request.isPending) {
      request.mutate(email);
    }
  });

  const mayCodeArrive = hasErrorCode(request.error, 'mailUnavailable', 'serverUnreachable');
  return (
    <>
      <ListGroup>
        <TextField
          ref={ref}
          label={t('watchAccess:signIn.email')}
          placeholder={t('watchAccess:signIn.emailPlaceholder')}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={() => void submitForm()}
          error={fieldState.error && t('watchAccess:signIn.invalidEmail')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
      </ListGroup>
      <FailureBanner error={request.error} />
      <Button
        title={t('watchAccess:signIn.sendCode')}
        isLoading={request.isPending}
        onPress={() => void submitForm()}
      />
      {mayCodeArrive ? (
        <Button
          variant="tinted"
          title={t('watchAccess:signIn.enterCode')}
          onPress={() => void handleSubmit(({ email }) => watchAccess.startAwaitingCode(email))()}
        />
      ) : null}
      <Footnote isCentered>{t('watchAccess:signIn.note')}</Footnote>
    </>
  );
}
