import { useState, type ReactElement, type ReactNode } from 'react';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { Hero } from './Hero';

interface SignInFlowProps {
  /** The account whose session has expired. Another account could not update or revoke its link. */
  fixedEmail?: string;
  /** Shown above the email form. */
  children: ReactNode;
}

export function SignInFlow({ fixedEmail, children }: SignInFlowProps): ReactElement {
  const [{ email, isCodeSent }, setProgress] = useState({ email: fixedEmail ?? '', isCodeSent: false });
  if (isCodeSent) {
    return <CodeForm email={email} onBack={() => setProgress({ email, isCodeSent: false })} />;
  }
  return (
    <>
      <Hero />
      {children}
      <EmailForm
        initialEmail={email}
        isEditable={fixedEmail === undefined}
        onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
      />
    </>
  );
}
