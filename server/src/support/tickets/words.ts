// The end of a number is the same in its national and its international form.
const PHONE_DIGITS = 7;
const PHONE_NUMBER = /\+?\d(?:[ ().-]{0,2}\d){6,14}/g;
const MAX_WORD_LENGTH = 40;
const WORD = new RegExp(`[\\p{L}\\p{N}]{1,${MAX_WORD_LENGTH}}`, 'gu');

/** Words without letter case or accents, so that "marche" finds "Marché". */
function plainWords(text: string): string[] {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().match(WORD) ?? [];
}

function phoneEndings(text: string): string[] {
  const numbers = text.match(PHONE_NUMBER) ?? [];
  return numbers.map((number) => number.replace(/\D/g, '').slice(-PHONE_DIGITS));
}

/** What a ticket that holds these texts can be found by. */
export function wordsOf(...texts: (string | null)[]): string[] {
  return texts.flatMap((text) => (text ? [...plainWords(text), ...phoneEndings(text)] : []));
}

/** A tsquery for tickets with a word starting with each one typed, or with the number typed. */
export function wordQuery(typed: string): string {
  const everyWord = plainWords(typed).map((word) => `'${word}':*`);
  const endings = /\p{L}/u.test(typed) ? [] : phoneEndings(typed);
  if (endings.length === 0) return everyWord.join(' & ');
  // Unbroken digits may also be the start of an order's reference.
  return [...endings, ...(everyWord.length === 1 ? everyWord : [])].join(' | ');
}
