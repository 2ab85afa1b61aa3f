import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Services } from '@/services/Services';

import { STORAGE_QUERY_KEY, useServices } from './RuntimeProvider';

/** Reads from storage, and reads again after every write. `key` holds all of the query's inputs. */
export function useStorageQuery<Data>(
  key: readonly unknown[],
  readData: (services: Services) => Promise<Data>,
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({
    queryKey: [STORAGE_QUERY_KEY, ...key],
    queryFn: () => readData(services),
    placeholderData: keepPreviousData,
  });
}
