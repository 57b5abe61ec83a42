// What Airwallex's own table of supported currencies and its shop plugins list, by the decimals that
// it takes. It is kept apart from the product's list, so that a mistake in that one shows here.
// LSL, TJS and TMT are assumed: the plugins lack them, and nothing says that Airwallex refuses them.
const BY_DECIMALS = {
  0: `BIF CLP DJF GNF HUF IDR ISK JPY KMF KRW MGA PYG RWF TWD UGX VND VUV XAF XOF XPF`,
  2: `AED ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CHF
    CNH CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL
    HTG ILS INR JMD KES KGS KHR KYD KZT LAK LBP LKR MAD MDL MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR
    MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SEK SGD SHP SLE
    SOS SRD STN SVC SZL THB TOP TRY TTD TZS UAH USD UYU UZS VEF WST XCD XCG YER ZAR ZMW
    LSL TJS TMT`,
  3: `BHD IQD JOD KWD LYD OMR TND`,
};

export const DECIMALS = new Map(
  Object.entries(BY_DECIMALS).flatMap(([decimals, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(decimals)]),
  ),
);
