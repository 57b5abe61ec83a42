import type { Context } from './context';
import { Refusal } from './refusal';

/** For the `catch` of a call to an outside service: logs the cause and answers 503. */
export function refuseOutage(ctx: Context, service: string): (err: unknown) => never {
  return (err) => {
    ctx.log.error({ err, service }, 'An outside service failed');
    throw new Refusal('unavailable');
  };
}
