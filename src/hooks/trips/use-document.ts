import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { DocumentLink, DocumentRequest } from '../../lib/contract/document';
import { openToPrint } from '../../lib/platform/browser';
import { isIos } from '../../lib/platform/host';
import { shareLink, shareTextFile } from '../../lib/platform/share';
import { useNow } from '../cover/use-cover';
import { useVisit } from '../navigation/use-visit';
import { useWrite, type Write } from '../requests/use-write';
import { useServices } from '../use-services';

interface LiveLink {
  /** Null until there is one, and from the moment that it expires. */
  link: DocumentLink | null;
  /** Why there is none. Null while one is being made. */
  error: Error | null;
  retry: () => Promise<unknown>;
}

/**
 * Made as the screen opens, since a browser shares or opens a page only straight after a tap. It is
 * made again on each return, because a link can be closed early and shows no trip made after it.
 */
export function useDocumentLink(request: DocumentRequest): LiveLink {
  const { api } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['document-link', request],
    queryFn: () => api.documentLink(request),
    gcTime: 0,
  });
  const { showing } = useVisit({ onReturn: () => void refetch() });
  const nowMs = useNow(showing ? 0 : undefined);
  const hasExpired = data !== undefined && Date.parse(data.expiresAt) <= nowMs;
  useEffect(() => {
    if (hasExpired) void refetch({ cancelRefetch: false });
  }, [hasExpired, refetch]);

  const link = data && !hasExpired ? data : null;
  return { link, error: link ? null : error, retry: refetch };
}

/** Null where the page's own button is all that a rider needs. */
export const PDF_ADVICE: string | null = isIos
  ? 'It opens in Safari, or your usual browser. For a PDF, choose Print there, then Share, then Save to Files.'
  : null;

export function useOpenDocument(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: openToPrint });
}

export function useShareLink(): UseMutationResult<
  'shared' | 'copied',
  Error,
  { title: string; url: string }
> {
  return useMutation({ mutationFn: shareLink });
}

export function useShareStatementCsv(): Write<number> {
  return useWrite({
    call: async (api, year) => shareTextFile(`statement-${year}.csv`, await api.statementCsv(year)),
    invalidates: [],
  });
}
