import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 700;

/**
 * False just after a button appears or changes its meaning, when a press on it is the second half
 * of a double tap on whatever stood there before. No tap comes before the app's first screen.
 */
export function useSettled(meaning: string, onFirstScreen = false): boolean {
  const [settled, setSettled] = useState(onFirstScreen ? meaning : undefined);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(meaning), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [meaning]);
  return settled === meaning;
}
