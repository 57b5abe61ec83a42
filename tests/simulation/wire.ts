import { Agent, request as httpRequest, type IncomingHttpHeaders } from 'node:http';
import type { HttpRequest } from '../../src/lib/api/ports';

const agent = new Agent({ keepAlive: true });
const BOUNDARY = 'between-the-parts-of-an-upload';

async function multipart(form: FormData): Promise<Buffer> {
  const parts: Buffer[] = [];
  for (const [name, value] of form) {
    const isText = typeof value === 'string';
    const file = isText ? '' : `; filename="${value.name}"\r\nContent-Type: image/jpeg`;
    const head = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${file}\r\n\r\n`;
    const content = isText ? Buffer.from(value) : Buffer.from(await value.arrayBuffer());
    parts.push(Buffer.from(head), content, Buffer.from('\r\n'));
  }
  return Buffer.concat([...parts, Buffer.from(`--${BOUNDARY}--\r\n`)]);
}

/** Sends a phone's request for real. `fetch` would take a tenth of a long run's time. */
export async function sendOverHttp({
  url,
  method,
  headers,
  body,
}: Omit<HttpRequest, 'timeoutMs'>): Promise<{
  status: number;
  headers: IncomingHttpHeaders;
  text: string;
}> {
  const isUpload = body instanceof FormData;
  const content = isUpload ? await multipart(body) : body;
  const type = isUpload && { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };
  return new Promise((resolve, reject) => {
    httpRequest(url, { agent, method, headers: { ...headers, ...type } }, (reply) => {
      let text = '';
      reply
        .setEncoding('utf8')
        .on('data', (chunk) => (text += chunk))
        .on('error', reject)
        .on('end', () => resolve({ status: reply.statusCode!, headers: reply.headers, text }));
    })
      .on('error', reject)
      .end(content);
  });
}
