import { useEffect, useSyncExternalStore } from 'react';

const PITCH_HZ = 770;
const VOLUME = 0.2;
const TEST_MS = 1000;

let shared: AudioContext | undefined;
const speakers = (): AudioContext => (shared ??= new AudioContext());

/** Two notes for a second, then a second's rest. It needs no timer, which a hidden tab would slow. */
function startSiren(): () => void {
  const audio = speakers();
  const tone = new OscillatorNode(audio, { type: 'triangle', frequency: PITCH_HZ });
  const gate = new GainNode(audio, { gain: VOLUME });
  const swing = (target: AudioParam, frequency: number, gain: number): OscillatorNode => {
    const wave = new OscillatorNode(audio, { type: 'square', frequency });
    wave.connect(new GainNode(audio, { gain })).connect(target);
    return wave;
  };
  const waves = [tone, swing(tone.frequency, 2, 110), swing(gate.gain, 0.5, VOLUME)];
  tone.connect(gate).connect(audio.destination);
  waves.forEach((wave) => wave.start());
  return () => waves.forEach((wave) => wave.stop());
}

/** Browsers allow sound only after a click or a key press. */
export function allowSound(): void {
  void speakers().resume();
}

function watchSpeakers(onChange: () => void): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  speakers().addEventListener('statechange', onChange, { signal });
  addEventListener('click', allowSound, { signal });
  addEventListener('keyup', allowSound, { signal });
  return () => watching.abort();
}

export function useSiren(sounding: boolean): { blocked: boolean; test: () => void } {
  const blocked = useSyncExternalStore(watchSpeakers, () => speakers().state !== 'running');
  useEffect(() => (sounding ? startSiren() : undefined), [sounding]);
  return { blocked, test: () => setTimeout(startSiren(), TEST_MS) };
}
