import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hasCode } from '../../lib/api/api-error';
import type { Profile } from '../../lib/contract/account';
import type { Terms } from '../../lib/contract/insurer';
import { useServices } from '../use-services';
import { useVisit } from '../navigation/use-visit';

/** The data is null for a rider who has no profile yet. */
export function useProfile(): UseQueryResult<Profile | null> {
  const { api } = useServices();
  const query = useQuery({
    queryKey: ['profile'],
    queryFn: () =>
      api.profile().catch((error: unknown) => {
        if (hasCode(error, 'not_found')) return null;
        throw error;
      }),
  });
  useVisit({ onReturn: () => void query.refetch() });
  return query;
}

export function useTerms(version: string): UseQueryResult<Terms> {
  const { api } = useServices();
  // Published terms never change.
  return useQuery({
    queryKey: ['terms', version],
    queryFn: () => api.terms(version),
    staleTime: Infinity,
  });
}

export function usePhoto(url: string): UseQueryResult<Blob> {
  const { api } = useServices();
  return useQuery({ queryKey: ['photo', url], queryFn: () => api.photo(url), staleTime: Infinity });
}
