import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, useContext, useEffect } from 'react';

import { LOCAL_QUERY_KEY } from './queryKeys';
import type { Runtime } from './runtime';

const RuntimeContext = createContext<Runtime | null>(null);

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
  const { services, database, queryClient, connectivityStore } = runtime;

  useEffect(
    () => services.connectivity.subscribe((isOnline) => connectivityStore.setState({ isOnline })),
    [services, connectivityStore],
  );

  useEffect(
    () =>
      database.subscribe(async () => {
        // Invalidation alone lets a first fetch that began before the write finish with old rows.
        await queryClient.cancelQueries({ queryKey: LOCAL_QUERY_KEY });
        // A result that no screen shows would reappear, out of date, until it had been read again.
        queryClient.removeQueries({
          queryKey: LOCAL_QUERY_KEY,
          predicate: (query) => query.getObserversCount() === 0,
        });
        await queryClient.invalidateQueries({ queryKey: LOCAL_QUERY_KEY });
      }),
    [database, queryClient],
  );

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime must be called inside RuntimeProvider');
  return runtime;
}
