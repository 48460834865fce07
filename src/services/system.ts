import type { Stop } from './subscription';

/** The phone's own clock, which may be wrong. */
export interface Clock {
  nowMs(): number;
}

export interface Lifecycle {
  isOnScreen(): boolean;
  onChange(listener: (onScreen: boolean) => void): Stop;
}

/** Each call rejects when the phone has nothing to open it with. */
export interface Links {
  dial(phoneNumber: string): Promise<void>;
  open(url: string): Promise<void>;
  /** This app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface Speech {
  /** Cuts off whatever is still being said. */
  say(sentence: string): void;
  stop(): void;
}

export type HapticCue = 'tap' | 'success' | 'warning' | 'error' | 'offer';

export interface Haptics {
  play(cue: HapticCue): void;
}

export interface KeepAwake {
  /** Keeps the screen lit until stopped. */
  hold(): Stop;
}
