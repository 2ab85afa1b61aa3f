import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';

import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import type { Services } from '@/services/Services';

interface Runtime {
  adapters: DeviceAdapters;
  services: Services;
}

/** The first key segment of every query that is refetched after a storage write. */
export const STORAGE_QUERY_KEY = 'storage';

const RuntimeContext = createContext<Runtime | null>(null);

function createQueryClient(): QueryClient {
  // All data is local, so neither connectivity nor a second attempt changes a result.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, staleTime: Infinity }, mutations: options },
  });
}

export function RuntimeProvider({
  adapters,
  services,
  children,
}: Runtime & { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const runtime = useMemo(() => ({ adapters, services }), [adapters, services]);

  useEffect(
    () =>
      services.subscribeToChanges(() => {
        void queryClient.invalidateQueries({ queryKey: [STORAGE_QUERY_KEY] });
      }),
    [services, queryClient],
  );

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeProvider');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useAdapters(): DeviceAdapters {
  return useRuntime().adapters;
}
