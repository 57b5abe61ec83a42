import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Api } from '../../lib/api/api';
import { nullIfNotFound } from '../../lib/api/api-error';
import type { Profile } from '../../lib/contract/account';
import type { Terms } from '../../lib/contract/insurer';
import { loadKeptTerms } from '../../lib/platform/kept-terms';
import { useServices } from '../use-services';
import { useVisit } from '../navigation/use-visit';

/** The data is null for a rider who has no profile yet. */
export function useProfile(): UseQueryResult<Profile | null> {
  const { api } = useServices();
  const query = useQuery({
    queryKey: ['profile'],
    queryFn: () => api.profile().catch(nullIfNotFound),
  });
  useVisit({ onReturn: () => void query.refetch() });
  return query;
}

/** For what never changes, as published terms and stored photos do not. */
function useFixed<Data>(
  queryKey: string[],
  read: (api: Api) => Promise<Data>,
): UseQueryResult<Data> {
  const { api } = useServices();
  return useQuery({ queryKey, queryFn: () => read(api), staleTime: Infinity });
}

export function useTerms(version: string): UseQueryResult<Terms> {
  return useFixed(['terms', version], (api) => api.terms(version));
}

/** From the phone's own copy, if it has one. */
export function useKeptTerms(version: string): UseQueryResult<Terms> {
  return useFixed(['kept-terms', version], (api) => loadKeptTerms(api, version));
}

export function usePhoto(url: string): UseQueryResult<Blob> {
  return useFixed(['photo', url], (api) => api.photo(url));
}
