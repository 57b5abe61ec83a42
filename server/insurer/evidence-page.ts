import type { SessionRecord } from '../../src/lib/contract/insured-session';
import { breakdownsOf } from '../../src/lib/domain/breakdown';
import { cardName } from '../../src/lib/domain/card';
import { fromDecimal } from '../../src/lib/domain/money';
import { receiptText } from '../../src/lib/domain/receipt';
import { referenceOf } from '../../src/lib/domain/session';
import { OUTCOME_LABELS } from '../../src/lib/domain/trip-figures';
import { html, typed, type Content, type Html } from '../documents/html';
import { amountText, documentPage, facts, moneyFacts } from '../documents/page';
import { insuredFacts, termsSummary } from '../documents/trip-facts';
import type { EvidencePhoto, TripEvidence } from './evidence-record';
import { timelineOf, type FormatInstant, type TimelineLine } from './evidence-timeline';

const TYPES = { motorcycle: 'Motorcycle', classic_car: 'Classic car' };
const CAPTIONS = {
  front: 'Front, sent with the request for cover',
  rear: 'Rear, sent with the request for cover',
  registration: 'Registration document, as held at that time',
};

/** To the second, since a claim can turn on whether cover came just before an accident. */
function instantsIn(timeZone: string): FormatInstant {
  const format = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    dateStyle: 'medium',
    timeStyle: 'long',
  });
  return (instant) => format.format(Date.parse(instant));
}

function coverState(trip: SessionRecord, when: FormatInstant): [name: string, detail: string] {
  if (trip.state === 'failed') {
    return ['Not covered', 'This cover never took effect, or was made void. See the timeline.'];
  }
  const from = `From ${when(trip.startedAt ?? trip.requestedAt)}`;
  if (trip.endedAt) return ['Was covered', `${from} to ${when(trip.endedAt)}.`];
  const period = `${from} to ${when(trip.autoOffAt ?? trip.requestedAt)} at the latest.`;
  if (trip.state === 'scheduled') return ['Not started', period];
  return ['Covered', `${period} An earlier switch-off may still reach us.`];
}

/** What the period alone would hide. A renewal is another trip, so it is mentioned and not named. */
function coverRemarks(trip: SessionRecord): string[] {
  if (trip.state === 'failed') return [];
  const reviewed = trip.review?.of === 'off' ? 'an earlier switch-off' : 'a cancellation';
  return [
    !trip.everConfirmed && 'No phone has confirmed this cover.',
    trip.review?.status === 'open' &&
      `The insurer is reviewing ${reviewed}, which may change this.`,
    trip.renewalOf !== null && 'It renews earlier cover, with no gap.',
    trip.renewal !== null && 'A renewal follows it with no gap, and has evidence of its own.',
  ].filter((remark) => remark !== false);
}

function insured(trip: SessionRecord): Html {
  const { holder, engineCc } = trip;
  return facts('Insured, as at the start of the trip', [
    ...insuredFacts({ ...trip, endToken: null }),
    ['Frame number', typed(trip.vin)],
    ['Type', `${TYPES[trip.vehicleType]}${engineCc ? `, ${engineCc} cc` : ''}`],
    [
      'Driving licence',
      holder && html`${typed(holder.licenceNumber)}, valid through ${holder.licenceExpiry}`,
    ],
  ]);
}

function timeline(lines: TimelineLine[], when: FormatInstant): Html {
  const rows = lines.map(
    ({ at, phoneAt, text, reason }) =>
      html`<tr>
        <td class="whole">${when(at)}</td>
        <td class="whole">${phoneAt && when(phoneAt)}</td>
        <td>${text} ${reason && html`<br />Reason: ${typed(reason)}`}</td>
      </tr>`,
  );
  return html`<section>
    <h2>Timeline</h2>
    <p class="note">
      A phone gives its own time only for a switch-off, which it may have had to keep until it had a
      signal. We cannot check that time.
    </p>
    <table>
      <thead>
        <tr>
          <th>Our time</th>
          <th>The phone’s time</th>
          <th>What happened</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  </section>`;
}

function premium(trip: SessionRecord, when: FormatInstant): Html {
  const moment = (timeMs: number): string => when(new Date(timeMs).toISOString());
  const { outcome, sums, working, taxNote } = receiptText(trip, { moment, money: amountText });
  const { cost, payment } = breakdownsOf(sums, trip.currency, amountText, {
    chargedBack: 'Taken back by the rider’s bank',
    ...(trip.paid?.card && { paid: `Paid with ${cardName(trip.paid.card)}` }),
  });
  const price = (amount: string): string => amountText(fromDecimal(amount, trip.currency));
  const formula = (working?.lines ?? []).filter(({ applies }) => applies);
  return html`${facts(
    'Premium',
    [
      ['Rates', `${price(trip.hourlyRate)} an hour, up to ${price(trip.dailyCap)} a day`],
      ['Status', OUTCOME_LABELS[outcome]],
      ...formula.map(({ label, text }): [string, Content] => [label, text]),
      ...(trip.entries.length > 0 || working ? moneyFacts(cost) : []),
    ],
    'sums',
  )}
  ${taxNote && html`<p class="note">${typed(taxNote)}</p>`}
  ${facts('Payment', moneyFacts(payment), 'sums')}`;
}

function figure({ view, jpeg }: EvidencePhoto): Html {
  const picture = jpeg
    ? html`<img src="data:image/jpeg;base64,${jpeg.toString('base64')}" alt="${CAPTIONS[view]}" />`
    : html`<p>This photo is missing from our store.</p>`;
  return html`<section>
    <figure>
      <figcaption><h2>${CAPTIONS[view]}</h2></figcaption>
      ${picture}
    </figure>
  </section>`;
}

function acceptedTerms({ trip, terms }: TripEvidence): Html {
  const text = terms?.text ?? 'We hold no text for this version.';
  return html`<section>
      <h2>The terms that the rider accepted, version ${typed(trip.termsVersion)}</h2>
      <p class="legal">${typed(text)}</p>
    </section>
    ${terms && termsSummary(terms)}`;
}

/** It is made to be handed on, so it has no national id, no contact details and no other trip. */
export function evidencePage(evidence: TripEvidence, nowMs: number): string {
  const { trip, policy, disputes, photos } = evidence;
  const when = instantsIn(policy.timeZone);
  const [state, period] = coverState(trip, when);
  const body = html`<p class="state">
      <strong>${state}</strong> ${[period, ...coverRemarks(trip)].join(' ')}
    </p>
    ${insured(trip)} ${timeline(timelineOf(trip, disputes, when), when)} ${premium(trip, when)}
    ${photos.map(figure)} ${acceptedTerms(evidence)}`;
  const document = { title: 'Evidence of cover', reference: referenceOf(trip.id), body };
  return documentPage(document, { policy, nowMs });
}
