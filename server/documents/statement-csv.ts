import type { Session } from '../../src/lib/contract/session';
import { cardName } from '../../src/lib/domain/card';
import { money, toDecimal } from '../../src/lib/domain/money';
import { referenceOf } from '../../src/lib/domain/session';
import { figuresOf, type Sums, type TripFigures } from '../../src/lib/domain/trip-figures';
import { asText, toCsv } from '../http/csv';
import type { TripsOfYear } from '../cover/trips-of-year';

type Cell = (trip: Session, figures: TripFigures) => string | number | null;

const amount =
  (minorOf: (sums: Sums) => number): Cell =>
  ({ currency }, { sums }) =>
    toDecimal(money(minorOf(sums), currency));

const COLUMNS: Record<string, Cell> = {
  reference: (trip) => referenceOf(trip.id),
  startedAt: (trip) => trip.startedAt,
  endedAt: (trip) => trip.endedAt,
  holder: (trip) => trip.holderName,
  make: (trip) => asText(trip.make),
  model: (trip) => asText(trip.model),
  plate: (trip) => asText(trip.plate),
  billedHours: (trip) => trip.billedHours,
  currency: (trip) => trip.currency,
  billed: amount((sums) => sums.billed),
  credited: amount((sums) => sums.credited - sums.creditReplaced),
  paid: amount((sums) => sums.paid),
  refunded: amount((sums) => sums.refunded),
  chargedBack: amount((sums) => sums.chargedBack),
  netCost: amount((sums) => sums.netCost),
  status: (_trip, { outcome }) => outcome,
  card: ({ paid }) => (paid?.card ? cardName(paid.card) : null),
};

const TAX_COLUMNS: Record<string, Cell> = {
  taxName: ({ tax }) => tax && tax.name,
  taxPercent: ({ tax }) => tax && tax.percent,
  tax: ({ tax }) => tax && tax.amount,
};

export async function* statementCsv({ batches, hasTax }: TripsOfYear): AsyncGenerator<string> {
  const columns = { ...COLUMNS, ...(hasTax && TAX_COLUMNS) };
  const cells = Object.values(columns);
  yield toCsv([Object.keys(columns)]);
  for await (const trips of batches) {
    const records = trips.map((trip) => {
      const figures = figuresOf(trip);
      return cells.map((cell) => cell(trip, figures));
    });
    yield toCsv(records, { bom: false });
  }
}
