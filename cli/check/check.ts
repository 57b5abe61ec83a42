import { setTimeout as sleep } from 'node:timers/promises';
import type { ProductionConfig } from '../production-settings';
import { checkAirwallex } from './airwallex';
import { checkBucket } from './bucket';
import { checkDatabase } from './database';
import { Fault, faultWith } from './fault';
import { checkFirebase } from './firebase';
import { checkMail } from './mail';

export interface Finding {
  service: string;
  ok: boolean;
  detail: string;
  /** Null when nothing is wrong. */
  mend: string | null;
}

/** Longer than any adapter of ours waits. Firebase's SDK would retry for minutes. */
const PATIENCE_MS = 45_000;

async function giveUp(): Promise<never> {
  await sleep(PATIENCE_MS, null, { ref: false });
  throw new Fault('It did not answer.', 'Check that no firewall drops this host’s connections.');
}

/** Tries every outside service at once, through the adapters that the server uses. */
export function checkServices(config: ProductionConfig, mailTo?: string): Promise<Finding[]> {
  const checks = {
    Database: checkDatabase(config.database.url, config),
    Bucket: checkBucket(config.photos),
    Mail: checkMail(config, mailTo),
    Firebase: checkFirebase(config),
    Airwallex: checkAirwallex(config),
  };
  return Promise.all(
    Object.entries(checks).map(([service, check]) =>
      Promise.race([check, giveUp()])
        .catch(faultWith(() => 'Check this service’s settings.'))
        .then(
          (detail) => ({ service, ok: true, detail, mend: null }),
          ({ message, mend }: Fault) => ({ service, ok: false, detail: message, mend }),
        ),
    ),
  );
}

export function findingLines({ service, ok, detail, mend }: Finding): string[] {
  const head = `${ok ? 'ok    ' : 'FAILED'}  ${service.padEnd(9)}  `;
  return [head + detail, ...(mend ? [' '.repeat(head.length) + mend] : [])];
}
