import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { Configuration } from '../../src/lib/contract/configuration';
import type { ConfigurationChanges, TermsInput } from '../../src/lib/contract/configuration-input';
import { exponentOf, parseDecimal } from '../../src/lib/domain/money';
import { recordAudit } from '../audit/audit';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { policy, terms } from '../db/schema/policy';
import { announceTerms } from './announce-terms';
import { toInsurer } from '../policy/policy';
import { found, invalidField, Refusal } from '../refusal';

export async function readConfiguration(db: Db): Promise<Configuration> {
  const rows = await db
    .select()
    .from(policy)
    .leftJoin(terms, eq(terms.version, policy.termsVersion));
  const row = found(rows[0]);
  const { retentionDays, lateAllowanceDays } = row.policy;
  return { ...toInsurer(row.policy), retentionDays, lateAllowanceDays, terms: row.terms };
}

/** Sending a published version again is accepted only word for word. */
async function publishTerms(tx: Db, input: TermsInput, now: Date): Promise<void> {
  const { version, text, covered, notCovered } = terms;
  const [published] = await tx
    .select({ version, text, covered, notCovered })
    .from(terms)
    .where(eq(version, input.version));
  if (!published) await tx.insert(terms).values({ ...input, publishedAt: now });
  else if (!isDeepStrictEqual(published, input)) throw new Refusal('terms_published');
}

function readThreshold(threshold: string, currency: string): number {
  const parsed = parseDecimal(threshold, currency);
  if (parsed) return parsed.minor;
  const message = `Use at most ${exponentOf(currency)} decimals for ${currency}, and 14 digits in all.`;
  throw invalidField('threshold', message);
}

/** Applies all of the changes or none. With `keyId`, they are audited as that key's. */
export function configureInsurer(
  ctx: Context,
  changes: ConfigurationChanges,
  keyId?: string,
): Promise<Configuration> {
  const { name, threshold, terms: newTerms, ...settings } = changes;
  return ctx.db.transaction(async (tx) => {
    const current = found((await tx.select().from(policy).for('update'))[0]);
    const now = new Date(ctx.clock.now());
    const currency = settings.currency ?? current.currency;
    if (currency !== current.currency && threshold === undefined) {
      const message = `Give the threshold in ${currency} along with the change of currency.`;
      throw invalidField('threshold', message);
    }
    if (newTerms) await publishTerms(tx, newTerms, now);
    if (newTerms && current.termsVersion && newTerms.version !== current.termsVersion) {
      await announceTerms(ctx, tx);
    }
    await tx.update(policy).set({
      ...settings,
      currency,
      insurerName: name,
      termsVersion: newTerms?.version,
      thresholdMinor: threshold === undefined ? undefined : readThreshold(threshold, currency),
    });

    const changed = Object.keys(changes).sort().join(',');
    if (keyId && changed) {
      const { deletionWaitDays, retentionDays, tax, pause } = settings;
      // These decide when records are destroyed, what tax is due and who can get cover, so their
      // values are kept too.
      const detail = {
        changed,
        ...(deletionWaitDays !== undefined && { deletionWaitDays }),
        ...(retentionDays !== undefined && { retentionDays }),
        ...(tax !== undefined && { taxPercent: tax && tax.percent }),
        ...(pause !== undefined && { paused: pause && (pause.renewals ? 'all' : 'starts') }),
      };
      await recordAudit(tx, { at: now, keyId, action: 'config.changed', detail });
    }
    return readConfiguration(tx);
  });
}
