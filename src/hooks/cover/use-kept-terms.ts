import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Terms } from '../../lib/contract/insurer';
import { loadKeptTerms } from '../../lib/platform/kept-terms';
import { useServices } from '../use-services';

export function useKeptTerms(version: string): UseQueryResult<Terms> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['kept-terms', version],
    queryFn: () => loadKeptTerms(api, version),
    staleTime: Infinity,
  });
}
