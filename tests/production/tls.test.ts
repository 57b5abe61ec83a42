import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { connect, constants } from 'node:http2';
import { get } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { manageConnections, protocolOptions } from '../../server/http/connections';
import { selfSignedPem } from '../support/certificate';
import { removeDirectory, temporaryDirectory } from '../support/temporary';
import { freshDatabase, serve } from './serve';

const pem = selfSignedPem();
const JSON_POST = { ':method': 'POST', 'content-type': 'application/json' };

async function serveTls() {
  const directory = await temporaryDirectory();
  onTestFinished(() => removeDirectory(directory));
  const file = join(directory, 'tls.pem');
  await writeFile(file, pem);
  const tls = { TLS_CERT_FILE: file, TLS_KEY_FILE: file, TRUSTED_PROXIES: undefined };
  return serve({ DATABASE_URL: await freshDatabase(), DRAIN_SECONDS: '0', ...tls });
}

function http2To(url) {
  const session = connect(url, { ca: pem });
  onTestFinished(() => session.destroy());
  return session;
}

test('it ends TLS itself, in HTTP/2 and HTTP/1.1, and answers nothing in the clear', async () => {
  const { url } = await serveTls();
  const [reply] = await once(get(`${url}/api/v1/config`, { ca: pem }), 'response');
  expect(reply.resume().statusCode).toBe(200);
  expect(reply.headers['strict-transport-security']).toMatch(/^max-age=\d{8}/);

  const session = http2To(url);
  for (const path of ['/api/v1/config', '/']) {
    const [headers] = await once(session.request({ ':path': path }).resume(), 'response');
    expect(headers[':status'], path).toBe(200);
  }
  await expect(fetch(`${url.replace('https:', 'http:')}/healthz`)).rejects.toThrow();
});

test('on SIGTERM an HTTP/2 request under way is answered, and an idle phone holds nothing up', async () => {
  const server = await serveTls();
  const [busy, idle] = [http2To(server.url), http2To(server.url)];
  const slow = busy.request({ ...JSON_POST, ':path': '/api/v1/auth/code' });
  slow.write('{"email":');
  await text(busy.request({ ':path': '/healthz' }));
  await text(idle.request({ ':path': '/healthz' }));

  const exited = server.stop('SIGTERM');
  await once(idle, 'goaway');
  expect(JSON.parse(await text(slow.end('"no address"}'))).code).toBe('invalid_input');
  expect(await exited).toBe(0);
});

test('an HTTP/2 request that stops arriving is cut off, and a slow reply is not', async () => {
  const app = Fastify(protocolOptions({ key: pem, cert: pem }));
  manageConnections(app, 500);
  let answer;
  app.post('/', () => new Promise((resolve) => (answer = resolve)));
  const session = http2To(await app.listen({ host: '127.0.0.1', port: 0 }));
  onTestFinished(() => app.close());

  const whole = session.request({ ...JSON_POST, ':path': '/' }).end('{}');
  const stalled = session.request({ ...JSON_POST, ':path': '/' }).resume();
  stalled.write('{');
  await once(stalled, 'close');
  expect(stalled.rstCode).toBe(constants.NGHTTP2_CANCEL);
  answer('done');
  expect(await text(whole)).toBe('done');
});
