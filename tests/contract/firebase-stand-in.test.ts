import Fastify from 'fastify';
import { afterAll } from 'vitest';
import { firebaseStandIn } from '../../sandbox/firebase/stand-in';
import { removeDirectory, temporaryDirectory } from '../support/temporary';
import { firebaseContract, PROJECT_ID } from './firebase';

const directory = await temporaryDirectory();
const app = Fastify();
firebaseStandIn(app, { projectId: PROJECT_ID, directory });
const origin = await app.listen({ host: '127.0.0.1', port: 0 });
afterAll(async () => {
  await app.close();
  await removeDirectory(directory);
});

firebaseContract(new URL(origin).host);
