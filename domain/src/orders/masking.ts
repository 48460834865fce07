import { METRES_PER_DEGREE, type Point } from '../common/geo';

const BLUR_M = 200;

/** The nearest corner of a 200 m grid: the neighbourhood, but not the door. */
export function blurPoint({ lat, lng }: Point): Point {
  const snap = (degrees: number, step: number): number =>
    Number((Math.round(degrees / step) * step).toFixed(5));
  const latStep = BLUR_M / METRES_PER_DEGREE;
  const blurredLat = snap(lat, latStep);
  const lngStep = latStep / Math.max(0.01, Math.cos((blurredLat * Math.PI) / 180));
  return { lat: blurredLat, lng: snap(lng, lngStep) };
}

const DWELLING_WORD =
  /^(flat|apt|apto|appt|app|apartment|appartement|unit|suite|room|floor|door|house|block|building|bldg|étage|etage|bâtiment|bât|piso|puerta|depto|andar|wohnung|whg|verdieping)\.?$/iu;
const NUMBER_WORD = /^(no|nr|n°|nº|n\.º|#)\.?$/iu;
const NUMBER_SUFFIX = /^(bis|ter|hs|esq|dto|[a-z]|[-–/])\.?$/iu;
const STREET_ORDINAL = /^\d+(st|nd|rd|th)$/i;
const POSTCODE_WITH_LETTERS = /^\d{4} [A-Z]{2}$/;
const STREET_NAME =
  /^(rue|avenue|av|boulevard|bd|place|quai|chemin|impasse|allée|calle|avenida|paseo|plaza|rua|via)\.? | (street|st|road|rd|lane|avenue|ave|drive|close|way|square)\.?$|(straße|strasse|str\.|weg|platz|straat|laan|gracht)$/iu;
const STATE_CODE = /^[A-Z]{2}$/;
const HAS_DIGIT = /\p{N}/u;

/** Whether a word helps to find one home on a street, judged by the words on either side. */
function pinsDownHome(word: string, before = '', after = ''): boolean {
  if (STREET_ORDINAL.test(word)) return after === '' || DWELLING_WORD.test(after);
  if (HAS_DIGIT.test(word) || NUMBER_WORD.test(word)) return true;
  if (DWELLING_WORD.test(word)) return after.length <= 2 || HAS_DIGIT.test(after);
  if (DWELLING_WORD.test(before)) return word.length <= 2;
  if (/^floor$/i.test(after)) return true;
  if (POSTCODE_WITH_LETTERS.test(`${before} ${word}`)) return true;
  return HAS_DIGIT.test(before) && NUMBER_SUFFIX.test(word);
}

/** What may be shown of one line of an address. A line such as "Top floor flat" goes whole. */
function maskPart(part: string): string {
  const words = part.trim().split(/\s+|(?<=\.)(?=\d)/);
  const isOnlyDwelling = !HAS_DIGIT.test(part) && DWELLING_WORD.test(words.at(-1) ?? '');
  if (isOnlyDwelling) return '';
  return words.filter((word, at) => !pinsDownHome(word, words[at - 1], words[at + 1])).join(' ');
}

export interface MaskedAddress {
  /** Street and area, with no house or flat number and no postcode. */
  address: string;
  area: string;
}

export function maskAddress(fullAddress: string, knownArea: string | null): MaskedAddress {
  const parts = fullAddress
    .split(/[,;\n]/)
    .map(maskPart)
    .filter((part) => /\p{L}{2}/u.test(part) && !STATE_CODE.test(part));
  // Whatever else there is, such as a building's name or a staircase, is left out.
  const streetPlace = Math.max(
    0,
    parts.findIndex((part) => STREET_NAME.test(part)),
  );
  const area = knownArea ?? parts.at(-1) ?? 'Nearby';
  return { address: [...new Set([parts[streetPlace] ?? area, area])].join(', '), area };
}
