import { currencyDecimals, currencySign, formatMoney, plainAmount } from './format';

/** The ledger holds no single amount above this. */
export const MAX_AMOUNT = 1e12 - 1;
export const MAX_TYPED_AMOUNT_LENGTH = 30;

export type TypedAmount =
  | { amount: number; problem?: undefined; readings?: undefined }
  /** `readings` are the amounts that an ambiguous text could mean. */
  | { amount?: undefined; problem: string; readings?: number[] };

// Keypads set to Arabic, Persian or Urdu, Hindi and Bengali type digits that start at these zeros.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];
// Thousands, or India's lakhs and crores, with `_` for the mark between them.
const GROUPED = /^(?:[1-9]\d{0,2}(?:_\d{3})+|[1-9]\d?(?:_\d{2})+_\d{3})$/;
const ONE_MARK_THEN_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function westernDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? character : String(code - zero);
}

/** The number alone, without this currency's sign or code on either side of it. */
function bareNumber(text: string, currency: string): string | undefined {
  const plain = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/./g, westernDigit)
    .replace(/٫/g, '.')
    .replace(/['’٬]/g, ' ');
  const [, before, number, after] =
    /^([^\d.,]*)([\d.,](?:[\d., ]*[\d.,])?)(\D*)$/.exec(plain) ?? [];
  const sign = currencySign(currency).normalize('NFKC');
  // People write "$" for the dollar or peso that shows as "CA$" or "MX$".
  const names = ['', currency, sign, sign.replace(/[A-Z]/g, '')];
  return [before, after].every((name) => names.includes(name?.trim() ?? '')) ? number : undefined;
}

/** Minor units, if the number makes sense with this as its decimal mark. */
function readWith(mark: '.' | ',', number: string, decimals: number): number | undefined {
  const [whole = '', fraction = '', ...rest] = number.split(mark);
  const wholeIsValid = /^\d*$/.test(whole) || GROUPED.test(whole.replace(/\D/g, '_'));
  const fractionIsValid = /^\d*$/.test(fraction) && /^0*$/.test(fraction.slice(decimals));
  if (rest.length > 0 || !wholeIsValid || !fractionIsValid || whole + fraction === '') {
    return undefined;
  }
  return Number(whole.replace(/\D/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0'));
}

/** Reads an amount however it is written. Where it could mean two things, it asks. */
export function readTypedAmount(text: string, currency: string): TypedAmount {
  if (text.trim() === '') return { problem: 'Enter an amount.' };
  const decimals = currencyDecimals(currency);
  const example = plainAmount(decimals === 0 ? 1250 : 12.5 * 10 ** decimals, currency);
  const unreadable = { problem: `Enter an amount in ${currency}, like ${example}.` };
  const number = text.length <= MAX_TYPED_AMOUNT_LENGTH && bareNumber(text, currency);
  if (!number) return unreadable;

  const readings = (['.', ','] as const)
    .flatMap((mark) => readWith(mark, number, decimals) ?? [])
    .sort((a, b) => a - b);
  let [amount] = readings;
  if (ONE_MARK_THEN_THREE_DIGITS.test(number)) {
    // "CLP 1,000" can only be thousands, and "KWD 1.000" is how the app itself writes one dinar.
    if (decimals === 0) amount = readings.at(-1);
    else if (decimals !== 3 || number.includes(',')) {
      const choices = readings.map((reading) => formatMoney(reading, currency)).join(' or ');
      return { problem: `Do you mean ${choices}?`, readings };
    }
  }
  if (amount === undefined) return unreadable;
  return amount > MAX_AMOUNT ? { problem: 'This amount is too large.' } : { amount };
}
