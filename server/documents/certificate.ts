import type { Session } from '../../src/lib/contract/session';
import { referenceOf } from '../../src/lib/domain/session';
import type { Context } from '../context';
import { findSession } from '../cover/find-sessions';
import { formatMoment } from '../policy/format-moment';
import { readTerms } from '../policy/policy';
import { html, typed, type Html } from './html';
import { facts, type Document, type Issue } from './page';
import { insuredFacts, termsSummary } from './trip-facts';

const LATER_COVER =
  'This link shows no cover bought after it was made. For that, ask for a new one.';

type When = (instant: string | null) => string;

/** The trip, and each renewal of it that was booked before the link was made. */
async function withRenewals(ctx: Context, first: Session, linkMadeAt: Date): Promise<Session[]> {
  const tour = [first];
  for (let last = first; last.renewal;) {
    last = await findSession(ctx, first.userId, last.renewal.id);
    if (last.state === 'failed' || new Date(last.requestedAt) > linkMadeAt) break;
    tour.push(last);
  }
  return tour;
}

function stateOf(trip: Session, tour: Session[], when: When): Html {
  const last = tour.at(-1) ?? trip;
  const running = tour.find(({ state }) => state === 'active');
  const state = (name: string, detail: string): Html =>
    html`<p class="state ${running && 'covered'}"><strong>${name}</strong> ${detail}</p>`;

  if (trip.state === 'failed') {
    return state('Not covered', 'This cover never took effect, or was cancelled.');
  }
  if (running) {
    const under = running === trip ? '' : ` under renewal ${referenceOf(running.id)}`;
    const until = `until ${when(last.autoOffAt)} unless it is ended sooner`;
    return state('Covered', `Cover is in force${under}, ${until}.`);
  }
  if (trip.state === 'scheduled') {
    return state('Not started', `This renewal takes effect on ${when(trip.startedAt)}.`);
  }
  const ended = last.endReason === 'insurer' ? 'The insurer ended it' : 'It ended';
  const renewed = last === trip ? '' : ', after being renewed with no gap';
  return state('Cover has ended', `${ended} on ${when(last.endedAt)}${renewed}. ${LATER_COVER}`);
}

/** For strangers' eyes: it has no id, licence or card number, no price and no insurer's reason. */
export async function certificate(
  ctx: Context,
  trip: Session,
  issue: Issue,
  linkMadeAt: Date,
): Promise<Document> {
  const { policy, url, expiresAt } = issue;
  const when: When = (instant) => formatMoment(Date.parse(instant ?? trip.requestedAt), policy);
  const tour = await withRenewals(ctx, trip, linkMadeAt);
  const terms = await readTerms(ctx.db, trip.termsVersion);
  const hadCover = trip.state !== 'failed';
  const renewal = tour[1];

  return {
    title: 'Certificate of cover',
    reference: referenceOf(trip.id),
    body: html`${stateOf(trip, tour, when)}
    ${facts('Insured', [...insuredFacts(trip), ['Frame number', typed(trip.vin)]])}
    ${
      hadCover &&
      facts('Cover', [
        ['From', when(trip.startedAt)],
        trip.endedAt ? ['To', when(trip.endedAt)] : ['To, at the latest', when(trip.autoOffAt)],
        ['Renewed from then by', renewal ? referenceOf(renewal.id) : null],
        ['Terms version', typed(trip.termsVersion)],
        ['Claims', policy.claimsPhone && html`<bdi dir="ltr">${policy.claimsPhone}</bdi>`],
      ])
    }
    ${hadCover && terms && termsSummary(terms)}`,
    footnote: html`<p>
      Cover can be switched off at any moment, so a copy proves only the state at that time. Until
      ${formatMoment(expiresAt, policy)}, the present state is at <a href="${url}">${url}</a>
    </p>`,
  };
}
