import { useEffect } from 'react';

import { stored, useStored } from '../data/stored';

/** Single keys get in the way of speech input, so an agent can switch them off. */
export const storedShortcutsOn = stored(localStorage, 'shortcuts', true);

const TYPING = 'textarea, select, input:not([type="radio"], [type="checkbox"])';
const REPEATABLE = ['j', 'k'];

/** A key presses the visible control that names it in `aria-keyshortcuts`. */
function pressShortcut(event: KeyboardEvent): void {
  if (event.ctrlKey || event.metaKey || event.altKey || event.isComposing) return;
  if (document.querySelector('dialog[open]')) return;
  const target = event.target as HTMLElement;
  if (target.matches(TYPING)) {
    if (event.key === 'Escape') target.blur();
    return;
  }
  const key = event.key.toLowerCase();
  if (event.repeat && !REPEATABLE.includes(key)) return;
  const control = document.querySelector<HTMLElement>(`[aria-keyshortcuts="${CSS.escape(key)}"]`);
  if (!control?.checkVisibility()) return;
  event.preventDefault();
  control.focus();
  control.click();
}

export function useShortcuts(): void {
  const on = useStored(storedShortcutsOn);
  useEffect(() => {
    if (!on) return;
    addEventListener('keydown', pressShortcut);
    return () => removeEventListener('keydown', pressShortcut);
  }, [on]);
}
