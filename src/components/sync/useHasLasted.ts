import { useEffect, useState } from 'react';

/** Whether a condition has held for this long without a break. */
export function useHasLasted(holds: boolean, durationMs: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!holds) return undefined;
    const timer = setTimeout(() => setHasLasted(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [holds, durationMs]);
  return holds && hasLasted;
}
