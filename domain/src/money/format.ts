/**
 * The currencies whose minor unit in ISO 4217 is not a hundredth. `Intl` cannot be asked: it gives
 * the decimals in everyday use, which differ for a dozen currencies and from phone to phone.
 */
const CURRENCIES_BY_DECIMALS: [decimals: number, currencies: string][] = [
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
  [4, 'CLF UYW'],
];

/** How many decimals the currency has: 0 for CLP, 2 for EUR, 3 for KWD. */
export function currencyDecimals(currency: string): number {
  return CURRENCIES_BY_DECIMALS.find(([, currencies]) => currencies.includes(currency))?.[0] ?? 2;
}

const formats = new Map<string, Intl.NumberFormat>();

export function formatMoney(minorUnits: number, currency: string): string {
  const decimals = currencyDecimals(currency);
  const format =
    formats.get(currency) ??
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formats.set(currency, format);
  return format.format(minorUnits / 10 ** decimals);
}

/** "+€6.50", "−€0.75". */
export function formatMoneyChange(minorUnits: number, currency: string): string {
  return `${minorUnits < 0 ? '−' : '+'}${formatMoney(Math.abs(minorUnits), currency)}`;
}

/** What stands before an amount: "€", "$", "KWD". */
export function currencySign(currency: string): string {
  return formatMoney(0, currency).replace(/\s*[\d.]+$/, '');
}

/** An amount as it is typed into a field: "1250.00". */
export function plainAmount(minorUnits: number, currency: string): string {
  const decimals = currencyDecimals(currency);
  return (minorUnits / 10 ** decimals).toFixed(decimals);
}
