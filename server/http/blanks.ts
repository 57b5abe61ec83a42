import type { Api } from './routes';

/** Many HTTP clients send a content type with no body, or `?status=` for no filter. Both mean "none". */
export function ignoreBlanks(api: Api): void {
  api.addHook('onRequest', ({ raw: { headers }, query }, _reply, done) => {
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
    const filters = query as Record<string, unknown>;
    for (const name in filters) if (filters[name] === '') filters[name] = undefined;
    done();
  });
}
