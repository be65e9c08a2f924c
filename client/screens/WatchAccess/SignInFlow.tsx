import { useServices } from '@/hooks/useServices';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@shared/domain/input/signIn';
import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { Hero } from './Hero';

/** `children` are shown above the email form. */
export function SignInFlow({ children }: { children: ReactNode }): ReactElement {
  const { stores, watchAccess } = useServices();
  const { codeRequest, account } = useStore(stores.watchAccess);
  const [initialEmail, setInitialEmail] = useState(codeRequest?.email ?? account?.email ?? '');
  // A code that expires while its form is open keeps the form, which offers a new one.
  const [earliestRequestTime] = useState(() => Date.now() - SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS);
  if (codeRequest && codeRequest.requestedAt > earliestRequestTime) {
    const changeEmail = (): void => {
      setInitialEmail(codeRequest.email);
      watchAccess.stopAwaitingCode();
    };
    return <CodeForm email={codeRequest.email} onBack={changeEmail} />;
  }
  return (
    <>
      <Hero />
      {children}
      <EmailForm initialEmail={initialEmail} />
    </>
  );
}
