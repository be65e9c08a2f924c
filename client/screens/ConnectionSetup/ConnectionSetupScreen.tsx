import { ListSkeleton } from '@/components/ListSkeleton';
import { Screen } from '@/components/Screen';
import { useServices } from '@/hooks/useServices';
import { DEFAULT_SETTINGS } from '@/services/setup/connectionForm';
import { useEffect, useState, type ReactElement } from 'react';
import { ConnectionForm } from './ConnectionForm';

export function ConnectionSetupScreen(): ReactElement {
  const { setup, stores } = useServices();
  const [config] = useState(() => stores.config.getState().config);
  // Undefined while the keychain is being read, and null when that failed.
  const [password, setPassword] = useState<string | null | undefined>(config ? undefined : '');
  useEffect(() => {
    setup.readPassword().then(setPassword, () => setPassword(null));
  }, [setup]);

  if (password === undefined) {
    return (
      <Screen>
        <ListSkeleton rowCount={2} />
        <ListSkeleton rowCount={2} />
      </Screen>
    );
  }
  return (
    <ConnectionForm
      savedSettings={{ ...(config ?? DEFAULT_SETTINGS), password: password ?? '' }}
      isPasswordUnreadable={password === null}
    />
  );
}
