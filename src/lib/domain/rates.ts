import type { FieldIssue } from './field-issue';
import { exponentOf, parseDecimal } from './money';

/** ISO 4217's currencies, less those of countries that card payments through Airwallex exclude. */
const CHARGEABLE = new Set(
  `AED ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BZD CAD
  CHF CLP CNY COP CRC CVE CZK DJF DKK DOP DZD EGP ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD
  HKD HNL HTG HUF IDR ILS INR ISK JMD JOD JPY KES KGS KHR KMF KRW KWD KYD KZT LAK LKR LSL MAD MDL
  MGA MKD MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN
  PYG QAR RON RSD RWF SAR SBD SCR SEK SGD SHP SLE SRD STN SVC SZL THB TJS TMT TND TOP TRY TTD TWD TZS
  UAH UGX USD UYU UZS VND VUV WST XAF XCD XCG XOF XPF ZAR ZMW`.split(/\s+/),
);

/** ISO 4217 gives these two decimals, but Airwallex's own plugins charge them in whole units. */
const IN_WHOLE_UNITS = ['HUF', 'IDR', 'MGA', 'TWD'];

export function isChargeableCurrency(currency: string): boolean {
  return CHARGEABLE.has(currency);
}

/** Why Airwallex could not move this amount, if it could not. */
export function amountIssues(field: string, text: string, currency: string): FieldIssue[] {
  const amount = parseDecimal(text, currency);
  const decimals = IN_WHOLE_UNITS.includes(currency) ? 0 : exponentOf(currency);
  if (!amount || amount.minor % 10 ** (exponentOf(currency) - decimals) !== 0) {
    const places = decimals === 0 ? 'whole units' : `at most ${decimals} decimals`;
    return [{ field, message: `Use ${places} for ${currency}, and 14 digits in all.` }];
  }
  return amount.minor === 0 ? [{ field, message: 'Use an amount above zero.' }] : [];
}

export function rateIssues(rates: {
  hourlyRate: string;
  dailyCap: string;
  currency: string;
}): FieldIssue[] {
  const { hourlyRate, dailyCap, currency } = rates;
  if (!isChargeableCurrency(currency)) {
    return [{ field: 'currency', message: `Airwallex cannot charge cards in ${currency}.` }];
  }
  const issues = [
    ...amountIssues('hourlyRate', hourlyRate, currency),
    ...amountIssues('dailyCap', dailyCap, currency),
  ];
  if (issues.length > 0 || Number(dailyCap) >= Number(hourlyRate)) return issues;
  return [{ field: 'dailyCap', message: 'The daily cap cannot be below the hourly rate.' }];
}
