import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { TextField } from '@/components/TextField';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { hasErrorCode } from '@/services/watchAccess/ServerError';
import { zodResolver } from '@hookform/resolvers/zod';
import { SIGN_IN_CODE_LIFETIME_MINUTES, signInCodeSchema } from '@shared/domain/input/signIn';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { FailureBanner } from './FailureBanner';

const resolver = zodResolver(z.object({ code: signInCodeSchema }));

interface CodeFormProps {
  email: string;
  onBack(): void;
}

export function CodeForm({ email, onBack }: CodeFormProps): ReactElement {
  const t = useTranslate();
  const { watchAccess } = useServices();
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { code: '' } });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'code' });
  const signIn = useMutation({ mutationFn: (code: string) => watchAccess.signIn(email, code) });
  const resend = useMutation({
    mutationFn: () => watchAccess.requestCode(email),
    onMutate: () => signIn.reset(),
    onSuccess: () => reset(),
  });
  const submitForm = handleSubmit(({ code }) => {
    if (!signIn.isPending) {
      resend.reset();
      signIn.mutate(code);
    }
  });
  const changeCode = (text: string): void => {
    onChange(text);
    if (signIn.isError) {
      signIn.reset();
    }
    // The numeric keypad has no return key, so a complete code is submitted by itself.
    if (signInCodeSchema.safeParse(text).success) {
      void submitForm();
    }
  };

  const refusalCode = (['wrongCode', 'codeExpired'] as const).find((code) =>
    hasErrorCode(signIn.error, code),
  );
  const refusalText = refusalCode && t(`watchAccess:failures.${refusalCode}`);
  return (
    <>
      <EmptyState
        icon="mail"
        tone="water"
        title={t('watchAccess:signIn.codeTitle')}
        message={t('watchAccess:signIn.codeMessage', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      />
      <ListGroup>
        <TextField
          ref={ref}
          label={t('watchAccess:signIn.code')}
          value={value}
          onChangeText={changeCode}
          onSubmitEditing={() => void submitForm()}
          error={fieldState.error ? t('watchAccess:signIn.invalidCode') : refusalText}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </ListGroup>
      <FailureBanner error={refusalCode ? null : (signIn.error ?? resend.error)} />
      {resend.isSuccess ? (
        <Banner icon="check-circle" tone="success" message={t('watchAccess:signIn.resent')} isAnnounced />
      ) : null}
      <Button
        title={t('watchAccess:signIn.submit')}
        isLoading={signIn.isPending}
        onPress={() => void submitForm()}
      />
      <Button
        variant="tinted"
        title={t('watchAccess:signIn.resend')}
        isLoading={resend.isPending}
        isDisabled={signIn.isPending}
        onPress={() => resend.mutate()}
      />
      <Button variant="text" title={t('watchAccess:signIn.changeEmail')} onPress={onBack} />
    </>
  );
}
