import { systemClock } from 'pg-boss';
import * as z from 'zod/mini';
import type { Context } from '../../server/context';
import { createLog } from '../../server/log';
import { removePhotosWithoutRow, reportRestore } from '../../server/restores/report';
import { openContext } from '../assemble';
import type { Outcome } from './commands';
import { NO_RESTORE, restoreLines } from './restore-lines';
import { readProductionSettings } from '../production-settings';
import { startInParts } from '../teardown';

export interface RestoreOptions {
  lostSince?: string;
  removePhotos?: string;
}

function readLostSince(typed: string): Date {
  const text = typed
    .trim()
    .toUpperCase()
    .replace(' ', 'T')
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00');
  if (!z.iso.datetime({ offset: true }).safeParse(text).success) {
    throw new Error('Give --lost-since a date, a time and its offset, such as 2027-01-31T02:00Z.');
  }
  if (Date.parse(text) > Date.now()) throw new Error('The time of --lost-since has not come yet.');
  return new Date(text);
}

/** It has `failed` when something is left that running it again would finish. */
export async function runRestore(
  ctx: Context,
  { lostSince, removePhotos }: RestoreOptions,
): Promise<Outcome> {
  if (!/^\d+$/.test(removePhotos ?? '0')) {
    throw new Error(
      'Give --remove-photos the number of photos with no record that the report showed.',
    );
  }
  const report = await reportRestore(
    ctx,
    lostSince === undefined ? undefined : readLostSince(lostSince),
  );
  if (!report)
    return { data: { restore: null }, lines: NO_RESTORE, failed: removePhotos !== undefined };

  const photosRemoved = removePhotos !== undefined;
  if (photosRemoved) await removePhotosWithoutRow(ctx, report, Number(removePhotos));
  return {
    data: { restore: report, photosRemoved },
    lines: restoreLines(report, photosRemoved),
    failed: !report.mended || !report.money,
  };
}

export function restore(options: RestoreOptions): Promise<Outcome> {
  const { config } = readProductionSettings(process.env);
  return startInParts(async (teardown) => {
    const ctx = await openContext(config, systemClock, createLog('silent'), teardown);
    const outcome = await runRestore(ctx, options);
    await teardown.run();
    return outcome;
  });
}
