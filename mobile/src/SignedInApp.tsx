import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, useState } from 'react';
import { useSessionQuery } from './api/accounts';
import { createPersistOptions } from './api/cache-persistence';
import { createQueryClient } from './api/query-client';
import { SessionContext } from './api/session-context';
import { useLiveUpdates } from './api/use-live-updates';
import { QueryView } from './components/ui/QueryView';
import { Screen } from './components/ui/Screen';
import { AppNavigator } from './navigation/AppNavigator';
import type { Credentials } from './stores/auth-store';

function SessionLoader({ credentials }: { credentials: Credentials }): ReactElement {
  const sessionQuery = useSessionQuery({});
  useLiveUpdates(credentials);
  if (!sessionQuery.data)
    return (
      <Screen title="Wirehand">
        <QueryView query={sessionQuery}>{() => null}</QueryView>
      </Screen>
    );
  return (
    <SessionContext value={sessionQuery.data}>
      <AppNavigator />
    </SessionContext>
  );
}

/** Mounted once per sign-in, so that no user shares a query cache with the previous one. */
export function SignedInApp({ credentials }: { credentials: Credentials }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(credentials.userId));
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <SessionLoader credentials={credentials} />
    </PersistQueryClientProvider>
  );
}
