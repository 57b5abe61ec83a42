import { stringify } from 'csv-stringify/sync';
import {
  moneyLinesOf,
  netCostOf,
  OUTCOME_LABELS,
  outcomeOf,
  type MoneyLine,
} from '../../src/lib/domain/receipt';
import type { Session } from '../../src/lib/contract/session';
import { cardName } from '../../src/lib/domain/card';
import { fromDecimal, money, toDecimal, type Money } from '../../src/lib/domain/money';
import { referenceOf } from '../../src/lib/domain/session';
import { formatDuration } from '../../src/lib/domain/time';
import { totalsByCurrency } from '../../src/lib/domain/totals';
import { html, typed, type Content, type Html } from './html';
import { amountText, facts, type Document, type Issue } from './page';

interface Row {
  trip: Session;
  startMs: number;
  endMs: number;
  billed: Money;
  cost: Money;
  moved: (kind: MoneyLine['kind']) => Money;
}

function rowOf(trip: Session): Row {
  const lines = moneyLinesOf(trip);
  return {
    trip,
    startMs: Date.parse(trip.startedAt ?? trip.requestedAt),
    endMs: Date.parse(trip.endedAt ?? trip.requestedAt),
    billed: fromDecimal(trip.amount, trip.currency),
    cost: netCostOf(trip),
    moved: (kind) => lines.find((line) => line.kind === kind)?.amount ?? money(0, trip.currency),
  };
}

const TOTALS: [label: string, amountOf: (row: Row) => Money, always?: boolean][] = [
  ['Billed', (row) => row.billed, true],
  ['Credited', (row) => row.moved('credited')],
  ['Paid', (row) => row.moved('paid'), true],
  ['Refunded', (row) => row.moved('refunded')],
  ['Taken back by your bank', (row) => row.moved('charged_back')],
  ['Still to be refunded', (row) => row.moved('to_refund')],
  ['Still to pay', (row) => row.moved('to_pay')],
];

function totalsIn(cost: Money, all: Row[]): Html {
  const rows = all.filter(({ trip }) => trip.currency === cost.currency);
  const sums = TOTALS.map(([label, amountOf, always]): [string, Content] => {
    const [sum] = totalsByCurrency(rows.map(amountOf));
    return [label, sum && (always || sum.minor > 0) ? amountText(sum) : null];
  });
  return facts(
    `Totals in ${cost.currency}`,
    [['Trips', rows.length], ...sums, ['Net cost', amountText(cost)]],
    'sums',
  );
}

function table(rows: Row[], timeZone: string): Html {
  const started = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  const line = ({ trip, startMs, endMs, billed, cost }: Row): Html =>
    html`<tr>
      <td class="whole">${started.format(startMs)}<br /><small>${referenceOf(trip.id)}</small></td>
      <td>${typed(trip.make)} ${typed(trip.model)}<br /><small>${typed(trip.plate)}</small></td>
      <td class="whole">${formatDuration(endMs - startMs)}</td>
      <td class="whole">${OUTCOME_LABELS[outcomeOf(trip)]}</td>
      <td class="amount">${amountText(billed)}</td>
      <td class="amount">${amountText(cost)}</td>
    </tr>`;
  return html`<div class="wide" tabindex="0" role="region" aria-label="Trips">
    <table>
      <thead>
        <tr>
          <th>Started</th>
          <th>Vehicle</th>
          <th>Duration</th>
          <th>Status</th>
          <th class="amount">Billed</th>
          <th class="amount">Net cost</th>
        </tr>
      </thead>
      <tbody>
        ${rows.map(line)}
      </tbody>
    </table>
  </div>`;
}

/** `trips` are those that began in the year and have ended, oldest first. */
export function statement(year: number, trips: Session[], { policy, url }: Issue): Document {
  const rows = trips.map(rowOf);
  const holder = trips.at(-1)?.holderName;
  const costs = totalsByCurrency(rows.map(({ cost }) => cost));
  return {
    title: `Statement for ${year}`,
    actions: html`<a href="${url}/csv">Download as CSV</a>`,
    body:
      holder === undefined
        ? html`<p>No trip that began in ${year} has ended.</p>`
        : html`${facts('Account', [['Holder', typed(holder)]])}
            <div class="columns">${costs.map((cost) => totalsIn(cost, rows))}</div>
            <p class="note">
              It holds each trip that began in ${year} and has ended. Net cost is the bill less
              credits and anything that a bank has taken back, whether or not it has been paid.
            </p>
            ${table(rows, policy.timeZone)}`,
  };
}

const COLUMNS: Record<string, (row: Row) => string | number | null> = {
  reference: ({ trip }) => referenceOf(trip.id),
  startedAt: ({ trip }) => trip.startedAt,
  endedAt: ({ trip }) => trip.endedAt,
  holder: ({ trip }) => trip.holderName,
  make: ({ trip }) => trip.make,
  model: ({ trip }) => trip.model,
  plate: ({ trip }) => trip.plate,
  billedHours: ({ trip }) => trip.billedHours,
  currency: ({ trip }) => trip.currency,
  billed: ({ billed }) => toDecimal(billed),
  credited: ({ moved }) => toDecimal(moved('credited')),
  paid: ({ moved }) => toDecimal(moved('paid')),
  refunded: ({ moved }) => toDecimal(moved('refunded')),
  chargedBack: ({ moved }) => toDecimal(moved('charged_back')),
  netCost: ({ cost }) => toDecimal(cost),
  status: ({ trip }) => outcomeOf(trip),
  card: ({ trip }) => (trip.paid?.card ? cardName(trip.paid.card) : null),
};

export function statementCsv(trips: Session[]): string {
  const cells = Object.values(COLUMNS);
  const records = trips.map(rowOf).map((row) => cells.map((cell) => cell(row)));
  return stringify([Object.keys(COLUMNS), ...records], {
    bom: true,
    escape_formulas: true,
    // A spreadsheet that splits at semicolons would otherwise find new cells inside a name.
    quoted_match: /[;\t]/,
    record_delimiter: 'windows',
  });
}
