import type { Session } from '../../src/lib/contract/session';
import { breakdownsOf, listedOutcome } from '../../src/lib/domain/breakdown';
import { fromDecimal, money } from '../../src/lib/domain/money';
import { taxName } from '../../src/lib/domain/receipt';
import { referenceOf } from '../../src/lib/domain/session';
import { formatDuration } from '../../src/lib/domain/time';
import { addSums, figuresOf, type Sums, type TripFigures } from '../../src/lib/domain/trip-figures';
import { html, typed, type Content, type Html } from './html';
import { amountText, facts, LATER_PARTS, moneyFacts, pageInParts, type Issue } from './page';
import type { TripsOfYear } from '../cover/trips-of-year';

interface Total {
  trips: number;
  sums: Sums;
  /** In minor units, by the tax's name and percentage. */
  taxes: Map<string, number>;
}

function withTrip(total: Total | undefined, { tax, currency }: Session, sums: Sums): Total {
  const taxes = new Map(total?.taxes);
  if (tax) {
    const name = taxName(tax);
    taxes.set(name, (taxes.get(name) ?? 0) + fromDecimal(tax.amount, currency).minor);
  }
  return { trips: (total?.trips ?? 0) + 1, sums: addSums(sums, total?.sums), taxes };
}

function row(trip: Session, figures: TripFigures, started: Intl.DateTimeFormat): Html {
  const [startMs, endMs] = [Date.parse(trip.startedAt ?? ''), Date.parse(trip.endedAt ?? '')];
  return html`<tr>
    <td class="whole">${started.format(startMs)}<br /><small>${referenceOf(trip.id)}</small></td>
    <td>${typed(trip.make)} ${typed(trip.model)}<br /><small>${typed(trip.plate)}</small></td>
    <td class="whole">${formatDuration(endMs - startMs)}</td>
    <td>${listedOutcome(figures, amountText)}</td>
    <td class="amount">${amountText(money(figures.sums.billed, trip.currency))}</td>
    <td class="amount">${amountText(figures.netCost)}</td>
  </tr>`;
}

function totalsIn([currency, { trips, sums, taxes }]: [string, Total]): Html {
  const { cost, payment } = breakdownsOf(sums, currency, amountText, { billed: 'Billed' });
  const netCost = {
    label: 'Net cost',
    text: amountText(money(sums.netCost, currency)),
    isTotal: true,
  };
  const lines = [...cost.filter(({ isTotal }) => !isTotal), netCost];
  const included = [...taxes].map(([name, minor]): [string, Content] => [
    name,
    amountText(money(minor, currency)),
  ]);
  return html`${facts(`Totals in ${currency}`, [['Trips', trips], ...moneyFacts(lines)], 'sums')}
  ${facts('Tax included in the bills less credits', included, 'sums')}
  ${facts(`Payments in ${currency}`, moneyFacts(payment), 'sums')}`;
}

/** The totals are the table's last row, so that a printed page which holds only them has its heading. */
async function* rowsOf({ year, batches }: TripsOfYear, timeZone: string): AsyncGenerator<Html> {
  const started = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  const totals = new Map<string, Total>();
  for await (const trips of batches) {
    const rows: Html[] = [];
    for (const trip of trips) {
      const figures = figuresOf(trip);
      totals.set(trip.currency, withTrip(totals.get(trip.currency), trip, figures.sums));
      rows.push(row(trip, figures, started));
    }
    yield html`${rows}`;
  }
  yield html`<tr class="totals" id="totals">
    <td colspan="6">
      ${totals.size > 0 ? [...totals].map(totalsIn) : `No trip that began in ${year} has ended.`}
    </td>
  </tr>`;
}

export function statementPage(trips: TripsOfYear, issue: Issue): AsyncGenerator<string> {
  const { year, holder } = trips;
  const title = `Statement for ${year}`;
  const body = html`<p class="note">
      It holds each trip that began in ${year}, before this link was made, and has ended. Net cost
      is what a trip costs in the end, whether or not that has been paid. A chargeback counts
      towards a credit, and only the rest of it lowers the cost further.
    </p>
    <table>
      <thead>
        <tr class="holder">
          <th colspan="6">${holder !== null && html`${typed(holder)} · `}Trips in ${year}</th>
        </tr>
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
        ${LATER_PARTS}
      </tbody>
    </table>`;
  const actions = html`<a href="${issue.url}/csv">Download as CSV</a>
    <a href="#totals">Go to the totals</a>`;
  return pageInParts({ title, actions, body }, issue, rowsOf(trips, issue.policy.timeZone));
}
