import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { removeDirectory, temporaryDirectory } from '../support/temporary';
import { firebaseContract, PROJECT_ID } from './firebase';
import { freePorts, listenOnLoopback, startProgram } from './program';

const directory = await temporaryDirectory();
const [auth, hub, logging] = (await freePorts(3)).map((port) => ({ host: '127.0.0.1', port }));
const emulators = { auth, hub, logging, ui: { enabled: false } };
await writeFile(join(directory, 'firebase.json'), JSON.stringify({ emulators }));
const host = `127.0.0.1:${auth!.port}`;

// The emulator reports to an editor extension, on a fixed port unless it is given one.
const editor = createServer((_request, response) => response.end());
const stop = await startProgram({
  variable: 'FIREBASE_BIN',
  cwd: directory,
  args: ['emulators:start', '--only', 'auth', '--project', PROJECT_ID],
  env: {
    CI: 'true',
    NO_UPDATE_NOTIFIER: '1',
    METADATA_SERVER_DETECTION: 'none',
    VSCODE_WEBHOOK_PORT: String(await listenOnLoopback(editor)),
    TMPDIR: directory,
  },
  isReady: async () => (await fetch(`http://${host}/`)).ok,
});
afterAll(async () => {
  await stop();
  editor.close();
  await removeDirectory(directory);
});

firebaseContract(host);
