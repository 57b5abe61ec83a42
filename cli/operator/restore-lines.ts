import type { RestoreReport } from '../../server/restores/report';
import type { CatchUp } from '../../server/settlement/reconcile';

export const NO_RESTORE = [
  'The database has lost no time, as far as the bucket’s heartbeat shows.',
  'If you restored the bucket too, run this again with --lost-since and the time of the backup.',
];

/** What nothing in a restored database can show, so a person must find it in other records. */
const ALWAYS_REDO = [
  'From the insurer’s own copy of the events, and its staff’s records, repeat what was done in the lost time:',
  '  decisions on vehicles, suspensions, holds placed or lifted, and cover that staff ended;',
  '  outcomes of cases, and credits (with their first ids, so that none is refunded twice);',
  '  a pause, new terms, the retention period, the webhook and any other setting;',
  '  accounts closed or reopened, deletions asked for, and changes of address;',
  '  sign-outs, which also close the document links that the restore has opened again.',
  'Trips begun in the lost time have no record, though their riders were told that cover was on. Their phones now ask them to call you.',
  'Riders must enter again the accounts, vehicles and cards that they added, and remove again what they removed.',
];

/** A heading with its count, then an indented line for each item. Nothing if there are none. */
const list = (heading: string, items: string[]): string[] =>
  items.length > 0 ? [`${heading} (${items.length})`, ...items.map((item) => `  ${item}`)] : [];

const section = (title: string, lines: string[]): string[] => [
  '',
  title,
  ...(lines.length > 0 ? lines : ['None.']).map((line) => `  ${line}`),
];

const moneyLines = (lines: CatchUp['recorded'] = []): string[] =>
  lines.map(
    ({ kind, providerId, sessionId, currency, ledger, airwallex }) =>
      `${kind} ${providerId}, trip ${sessionId ?? 'unknown'}: ${airwallex} ${currency} at Airwallex, ${ledger} in the ledger`,
  );

function periodLine({ lostFrom, lostUntil }: RestoreReport): string {
  const until = lostUntil.toISOString();
  return lostFrom.getTime() === 0
    ? `The database has lost everything up to ${until}. Check that DATABASE_URL names the right one.`
    : `The database lost the time from ${lostFrom.toISOString()} to ${until}.`;
}

export function restoreLines(report: RestoreReport, photosRemoved: boolean): string[] {
  const { trips, deletions, money, photosWithoutRow: photos, liveKeys, reviewCodeOf } = report;
  const aboutPhotos = photosRemoved
    ? 'Removed'
    : 'Erasure cannot find these, but they may be all the evidence of a lost trip';
  return [
    periodLine(report),
    ...(report.mended
      ? []
      : ['NOT FINISHED: some trips could not be changed. See the server’s log.']),
    ...(money ? [] : ['NOT FINISHED: Airwallex could not be read. Run this again.']),
    ...section('Mended', [
      ...list(
        'Trips that were open, and are not charged until a phone shows or ends them',
        trips.unconfirmed,
      ),
      ...list(
        'Deletion requests that wait their whole period again',
        deletions.map(
          ({ userId, processAfter }) => `rider ${userId}, until ${processAfter.toISOString()}`,
        ),
      ),
      ...list(
        'Money that moved around the lost time, and is in the ledger',
        moneyLines(money?.recorded),
      ),
    ]),
    ...section(
      'Photos with no record',
      list(
        aboutPhotos,
        photos.map(({ id, storedAt }) => `${id}.jpg, stored ${storedAt.toISOString()}`),
      ),
    ),
    ...section('For a person to do', [
      ...list(
        'Money of trips that we have no record of. Keep it, or refund it at Airwallex',
        moneyLines(money?.withoutTrip),
      ),
      ...(photos.length > 0 && !photosRemoved
        ? [
            `Once no claim needs the photos with no record, run this again with --remove-photos ${photos.length}.`,
          ]
        : []),
      ...list('Money that the ledger cannot explain', moneyLines(money?.unexplained)),
      ...list(
        'Trips billed to auto-off before the loss was found. Credit any that had been switched off',
        trips.billedAtAutoOff,
      ),
      ...list(
        'Insurer keys that work. Run `keys revoke` for any that was revoked in the lost time',
        liveKeys.map(({ id, name }) => `${id}  ${name}`),
      ),
      ...(reviewCodeOf
        ? [
            `${reviewCodeOf} has a review code. Run \`review-code revoke\` if it was revoked or replaced.`,
          ]
        : []),
      ...ALWAYS_REDO,
    ]),
  ];
}
