import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { context } from 'esbuild';
import { createServer } from 'vite';
import { stopSignal } from '../cli/stop-signal';
import { sandboxBundle } from './bundle';

const SERVER_PATHS = '^/(api|sandbox|identitytoolkit.googleapis.com|securetoken.googleapis.com)/';
const sandboxUrl = `http://127.0.0.1:${process.env.PORT || 8100}`;

const modules = await context(sandboxBundle);
await modules.watch();

const watchArguments = ['--watch', '--watch-preserve-output', '--import', 'tsx'];
const sandbox = spawn(process.execPath, [...watchArguments, 'cli/main.ts', 'sandbox'], {
  stdio: 'inherit',
});
const sandboxExited = once(sandbox, 'exit');

const vite = await createServer({
  clearScreen: false,
  server: {
    host: '127.0.0.1',
    // The Host header is kept, since the sandbox refuses a page's calls to any origin but its own.
    proxy: { [SERVER_PATHS]: { target: sandboxUrl, changeOrigin: false } },
    watch: { ignored: ['**/{.data,.cache,android,ios}/**'] },
  },
});
await vite.listen();
console.log(`\nThe app with hot reload: ${vite.resolvedUrls?.local[0]}`);

await stopSignal();
sandbox.kill('SIGINT');
await Promise.all([sandboxExited, vite.close(), modules.dispose()]);
