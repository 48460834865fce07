const formats = new Map<string, Intl.NumberFormat>();

function formatFor(currency: string): Intl.NumberFormat {
  const format =
    formats.get(currency) ?? new Intl.NumberFormat('en', { style: 'currency', currency });
  formats.set(currency, format);
  return format;
}

/** How many decimals the currency has: 0 for CLP, 2 for EUR, 3 for KWD. */
export function currencyDecimals(currency: string): number {
  return formatFor(currency).resolvedOptions().maximumFractionDigits ?? 2;
}

export function formatMoney(minorUnits: number, currency: string): string {
  return formatFor(currency).format(minorUnits / 10 ** currencyDecimals(currency));
}
