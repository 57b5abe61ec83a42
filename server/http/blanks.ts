import type { IncomingMessage } from 'node:http';
import { Http2ServerRequest } from 'node:http2';
import type { Api } from './routes';

function hasBody(request: IncomingMessage): boolean {
  const { 'content-length': length, 'transfer-encoding': encoding } = request.headers;
  if (length) return Number(length) > 0;
  return request instanceof Http2ServerRequest ? !request.stream.endAfterHeaders : !!encoding;
}

/** Many HTTP clients send a content type with no body, or `?status=` for no filter. Both mean "none". */
export function ignoreBlanks(api: Api): void {
  api.addHook('onRequest', ({ raw, query }, _reply, done) => {
    if (!hasBody(raw)) delete raw.headers['content-type'];
    const filters = query as Record<string, unknown>;
    for (const name in filters) if (filters[name] === '') filters[name] = undefined;
    done();
  });
}
