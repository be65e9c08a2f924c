import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

const OPTIONS = { gcTime: 0, retry: false, networkMode: 'always' } as const;

/** The cache ends with the component, so it never outlives an account or holds a sign-in code. */
export function ServerQueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [client] = useState(
    () => new QueryClient({ defaultOptions: { queries: OPTIONS, mutations: OPTIONS } }),
  );
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
