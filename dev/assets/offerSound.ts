// Writes offer.wav, three rising chimes: npx tsx dev/assets/offerSound.ts
import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const PHRASE_S = 0.9;
const NOTE_GAP_S = 0.14;
// High notes carry through traffic from a phone's small speaker.
const NOTES_HZ = [1175, 1480, 1760];

function level(atS: number): number {
  const notes = NOTES_HZ.map((hz, index) => {
    const ageS = (atS % PHRASE_S) - index * NOTE_GAP_S;
    if (ageS < 0) return 0;
    return Math.sin(2 * Math.PI * hz * ageS) * Math.min(1, ageS * 300) * Math.exp(-7 * ageS);
  });
  return Math.tanh(1.4 * notes.reduce((sum, note) => sum + note));
}

const samples = Int16Array.from(
  { length: 3 * PHRASE_S * RATE },
  (_, n) => 32_000 * level(n / RATE),
);
const words = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
const PCM_MONO = 0x0001_0001;
const SIXTEEN_BITS = 0x0010_0002;

writeFileSync(
  new URL('../../assets/sounds/offer.wav', import.meta.url),
  Buffer.concat([
    Buffer.from('RIFF'),
    words(36 + samples.byteLength),
    Buffer.from('WAVEfmt '),
    words(16, PCM_MONO, RATE, RATE * 2, SIXTEEN_BITS),
    Buffer.from('data'),
    words(samples.byteLength),
    Buffer.from(samples.buffer),
  ]),
);
