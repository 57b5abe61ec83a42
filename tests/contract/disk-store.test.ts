import { join } from 'node:path';
import { afterAll } from 'vitest';
import { createDiskStore } from '../../server/adapters/disk-store';
import { removeDirectory, temporaryDirectory } from '../support/temporary';
import { photoStoreContract } from './photo-store';

const directory = await temporaryDirectory();
afterAll(() => removeDirectory(directory));

photoStoreContract(() => createDiskStore(join(directory, 'not-made-yet')));
