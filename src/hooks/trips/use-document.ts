import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { DocumentLink, DocumentRequest } from '../../lib/contract/document';
import { openInBrowser } from '../../lib/platform/browser';
import { shareLink, shareTextFile } from '../../lib/platform/share';
import { useChange, type Change } from '../requests/use-change';
import { useServices } from '../use-services';

/** Made as the screen opens, since a browser shares or opens a page only straight after a tap. */
export function useDocumentLink(request: DocumentRequest): UseQueryResult<DocumentLink> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['document-link', request],
    queryFn: () => api.documentLink(request),
    staleTime: Infinity,
  });
}

export function useOpenDocument(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: openInBrowser });
}

export function useShareLink(): UseMutationResult<
  'shared' | 'copied',
  Error,
  { title: string; url: string }
> {
  return useMutation({ mutationFn: shareLink });
}

export function useShareStatementCsv(): Change<number> {
  return useChange({
    call: async (api, year) => shareTextFile(`statement-${year}.csv`, await api.statementCsv(year)),
    invalidates: [],
  });
}
