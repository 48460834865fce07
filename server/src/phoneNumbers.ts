import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/** A number as people type it in `country`, in E.164 form. Undefined when it cannot be one. */
export function toE164(typed: string, country: string): string | undefined {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  // People write 00 for + also where the exit code is another, such as 011.
  return [typed.trim().replace(/^00/, '+'), typed]
    .map((text) => parsePhoneNumberFromString(text, defaultCountry))
    .find((parsed) => parsed?.isPossible())?.number;
}
