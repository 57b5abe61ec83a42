import type { IncomingMessage, ServerResponse } from 'node:http';
import { APP_ORIGINS } from '../server/http/cross-origin';
import type { Problem } from '../src/lib/contract/problems';

export const LOCAL_ONLY: Problem = {
  type: 'urn:pay-per-use-vehicle:problem:local_only',
  title: 'The sandbox answers only its own pages and programs on this computer.',
  status: 403,
  code: 'local_only',
  detail: 'Use 127.0.0.1 or localhost, and do not call it from another site.',
};

/** Answers in the server's place. The body is read first, or an uploader would see a broken pipe. */
export function refuse(request: IncomingMessage, response: ServerResponse, problem: Problem): void {
  const { origin = '' } = request.headers;
  request.resume().once('end', () => {
    response.writeHead(problem.status, {
      'content-type': 'application/problem+json; charset=utf-8',
      'cache-control': 'no-store',
      ...(APP_ORIGINS.includes(origin) && { 'access-control-allow-origin': origin }),
    });
    response.end(JSON.stringify(problem));
  });
}
