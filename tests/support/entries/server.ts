import { assemble, type Server } from '../../../cli/assemble';
import { createSandboxClock, type SandboxClock } from '../../../sandbox/clock';
import type { Memo } from '../../../sandbox/memo';
import { seedInsurer, type StoredKey } from '../../../sandbox/sample-insurer';
import type { Config } from '../../../server/config';
import { createLog } from '../../../server/log';
import { answerCalls } from './channel';

function inMemory<Value>(value: Value): Memo<Value> {
  return { get: () => value, set: (next) => void (value = next) };
}

let server: Server;
let clock: SandboxClock;

// The production server, except that its outside services are stand-ins and its clock moves.
answerCalls({
  async start(config: Config, offsetMs: number) {
    clock = createSandboxClock(inMemory(offsetMs));
    server = await assemble(config, clock, createLog('warn'));
    return server.app.listen({ host: '127.0.0.1', port: 0 });
  },
  seed: () => seedInsurer(server.ctx, inMemory<StoredKey>(null)),
  advance: (ms: number) => clock.advance(ms),
  runDue: () => server.ctx.jobs.runDue(),
});
