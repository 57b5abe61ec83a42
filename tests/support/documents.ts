import type { DocumentRequest } from '../../src/lib/contract/document';
import { send, succeeded } from './client';
import type { Rider } from './controls';

export const linkTo = async (rider: Rider, request: DocumentRequest): Promise<string> =>
  (await succeeded(rider.post('/document-links', request))).url;

export const markupAt = async (url: string): Promise<string> =>
  (await send('GET', url)).body.toString();

/** What a reader sees, on one line. */
export const wordsAt = async (url: string): Promise<string> =>
  (await markupAt(url))
    .replace(/<style>[^]*<\/style>/, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
