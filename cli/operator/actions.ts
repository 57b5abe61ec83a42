import { systemClock } from 'pg-boss';
import { keepEndTokens } from '../../server/cover/kept-end-tokens';
import type { Db } from '../../server/db/database';
import { isStuck, readBacklog } from '../../server/jobs/backlog';
import { openJobs, type Jobs } from '../../server/jobs/jobs';
import { JOB_NAMES } from '../../server/jobs/queues';
import { createKeyring } from '../../server/keyring';
import { createLog } from '../../server/log';
import { resealProfiles } from '../../server/profile/reseal';
import { checkServices, findingLines } from '../check/check';
import { keySettings, readSettings, secret } from '../environment';
import type { Outcome } from './commands';
import { withConnection } from './production-database';
import { readProductionSettings } from '../production-settings';

export async function check({ mailTo }: { mailTo?: string }): Promise<Outcome> {
  const items = await checkServices(readProductionSettings(process.env).config, mailTo);
  return {
    data: { items },
    lines: items.flatMap(findingLines),
    failed: items.some(({ ok }) => !ok),
  };
}

function withJobs<Result>(use: (jobs: Jobs, db: Db) => Promise<Result>): Promise<Result> {
  return withConnection(async (connection) => {
    const jobs = await openJobs(connection, systemClock, createLog('silent'));
    return use(jobs, connection.db).finally(() => jobs.stop());
  });
}

export async function listJobs(): Promise<Outcome> {
  const items = await withJobs((_jobs, db) => readBacklog(db, Date.now()));
  const lines = items
    .filter(({ waiting, givenUp }) => waiting + givenUp > 0)
    .map((item) =>
      [
        `${item.queue}${isStuck(item) ? ' is stuck' : ''}: ${item.waiting} waiting,`,
        `the oldest for ${Math.round(item.oldestWaitSeconds / 60)} min; ${item.givenUp} given up.`,
        ...(item.lastError ? [`Last error: ${item.lastError}`] : []),
      ].join(' '),
    );
  return { data: { items }, lines: lines.length > 0 ? lines : ['No job is waiting.'] };
}

export async function retryJobs(queue?: string): Promise<Outcome> {
  const names = JOB_NAMES.filter((name) => name === (queue ?? name));
  if (names.length === 0) throw new Error(`The queues are ${JOB_NAMES.join(', ')}.`);
  const retried = await withJobs(async (jobs) => {
    let count = 0;
    for (const name of names) count += await jobs.retryNow(name);
    return count;
  });
  return {
    data: { retried },
    lines: [`Jobs that a running server will now try again: ${retried}.`],
  };
}

export async function retireSecret(): Promise<Outcome> {
  const env = readSettings({ ...keySettings, OTHER_APP_SECRET: secret }, process.env);
  const keyring = createKeyring(env.APP_SECRET, env.DATA_KEYS, [env.OTHER_APP_SECRET]);
  const data = await withConnection(async ({ db }) => ({
    profiles: await resealProfiles({ db, keyring }),
    endTokens: await keepEndTokens({ db, keyring }, Date.now()),
  }));
  return {
    data,
    lines: [
      `Carried over: ${data.profiles} of the profiles, ${data.endTokens} of the trips’ end tokens.`,
      'Ten minutes from now, when the last old sign-in code has expired, unset OTHER_APP_SECRET.',
    ],
  };
}
