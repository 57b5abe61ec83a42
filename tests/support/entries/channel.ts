import type { ChildProcess } from 'node:child_process';

/** Calls between a test and a process that it forked. */
interface Call {
  id: number;
  method: string;
  args: unknown[];
}
interface Answer {
  id: number;
  result?: unknown;
  error?: string;
}

type Methods = Record<string, (...args: never[]) => unknown>;

/** In the child. It exits with its parent, so that a failed test leaves nothing running. */
export function answerCalls(methods: Methods): void {
  process.on('disconnect', () => process.exit());
  process.on('message', async ({ id, method, args }: Call) => {
    try {
      process.send!({ id, result: await methods[method]!(...(args as never[])) });
    } catch (error) {
      process.send!({ id, error: String((error as Error).stack) });
    }
  });
}

/** In the parent. A call rejects if the child exits before answering. */
export function callerOf(
  child: ChildProcess,
): <T>(method: string, ...args: unknown[]) => Promise<T> {
  const waiting = new Map<number, (answer: Answer) => void>();
  let lastId = 0;
  child.on('message', (answer: Answer) => waiting.get(answer.id)?.(answer));
  child.on('exit', () => waiting.forEach((settle, id) => settle({ id, error: 'It exited' })));
  return <T>(method: string, ...args: unknown[]) =>
    new Promise<T>((resolve, reject) => {
      const id = ++lastId;
      waiting.set(id, ({ result, error }) => {
        waiting.delete(id);
        if (error) reject(new Error(`${method}: ${error}`));
        else resolve(result as T);
      });
      child.send({ id, method, args }, (error) => error && reject(error));
    });
}
