import { type Effect, type HandsetState, NEW_HANDSET, storageKeyOf } from './state';

type Part = keyof HandsetState;

const EFFECTS_KEPT = 100;

/**
 * The handset lives in localStorage. It thus outlasts a reload, and the workbench, which shares
 * the app's origin, can work it from outside the app's frame.
 */
export const handset = {
  get<P extends Part>(part: P): HandsetState[P] {
    const stored = localStorage.getItem(storageKeyOf(part));
    return stored === null ? NEW_HANDSET[part] : JSON.parse(stored);
  },

  set<P extends Part>(part: P, value: HandsetState[P]): void {
    const key = storageKeyOf(part);
    localStorage.setItem(key, JSON.stringify(value));
    // The browser tells only the other frames.
    window.dispatchEvent(new StorageEvent('storage', { key }));
  },

  watch<P extends Part>(part: P, listener: (value: HandsetState[P]) => void): () => void {
    const onStorage = ({ key }: StorageEvent): void => {
      if (key === storageKeyOf(part)) listener(handset.get(part));
    };
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },

  /** Also wipes all that the app has stored. */
  replace(state: Partial<HandsetState>): void {
    localStorage.clear();
    for (const [part, value] of Object.entries({ ...NEW_HANDSET, ...state })) {
      handset.set(part as Part, value);
    }
  },

  record(effect: Omit<Effect, 'atMs'>): void {
    const effects = [...handset.get('effects'), { ...effect, atMs: Date.now() }];
    handset.set('effects', effects.slice(-EFFECTS_KEPT));
  },
};
