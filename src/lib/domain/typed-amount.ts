import { parseDecimal, type Money } from './money';
import { asciiDigits, tidy } from './text';

export type TypedAmount =
  | { kind: 'amount'; amount: Money }
  /** The separator could mark thousands or decimals, which differ by a factor of 1,000. */
  | { kind: 'ambiguous'; asThousands: Money }
  | { kind: 'unreadable' };

type Mark = '.' | ',';

/** Reads an amount as a rider in `locale` writes it, and another locale's way if that is clear. */
export function readTypedAmount(typed: string, currency: string, locale: string): TypedAmount {
  const text = bareNumber(typed, currency, locale);
  const read = (decimalMark: Mark): Money | null => readWith(decimalMark, text, currency);
  const found = (amount: Money | null): TypedAmount =>
    amount ? { kind: 'amount', amount } : { kind: 'unreadable' };

  const mark = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(text)?.[1] as Mark | undefined;
  if (!mark) return found(read('.') ?? read(','));

  const asThousands = read(mark === '.' ? ',' : '.');
  const role = new Intl.NumberFormat(locale, { numberingSystem: 'latn' })
    .formatToParts(1234567.5)
    .find((part) => part.value === mark)?.type;
  if (role === 'group' || !asThousands) return found(asThousands);
  const asDecimal = role === 'decimal' ? read(mark) : null;
  return asDecimal ? found(asDecimal) : { kind: 'ambiguous', asThousands };
}

/** Drops the currency's code or symbol, and leaves a space for each mark that can only group. */
function bareNumber(typed: string, currency: string, locale: string): string {
  const symbols = (['code', 'symbol', 'narrowSymbol'] as const).map((currencyDisplay) =>
    new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay })
      .formatToParts(1)
      .find((part) => part.type === 'currency')
      ?.value.normalize('NFKC')
      .toUpperCase(),
  );
  return symbols
    .reduce<string>(
      (text, symbol) => text.replace(symbol ?? '', ''),
      asciiDigits(tidy(typed).normalize('NFKC')).toUpperCase(),
    )
    .replace(/[.,][-–]+\s*$/, '')
    .replace(/['’٬]/g, ' ')
    .replace('٫', '.')
    .trim();
}

function readWith(decimalMark: Mark, text: string, currency: string): Money | null {
  const [whole = '', fraction, ...rest] = text.split(decimalMark);
  // One mark throughout. Groups of two are India's lakhs and crores.
  const wellGrouped = /^(\d+|[1-9]\d{0,2}([., ])(\d{2,3}\2)*\d{3})$/.test(whole);
  if (!wellGrouped || rest.length > 0) return null;
  return parseDecimal(whole.replace(/\D/g, '') + (fraction ? `.${fraction}` : ''), currency);
}
