import type { ReactElement } from 'react';

import { Captioned, Segments } from '@/src/components/ui';
import { appearanceChosen, useAppDispatch, useSettings } from '@/src/store';

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceChoice(): ReactElement {
  const dispatch = useAppDispatch();
  const { appearance } = useSettings();
  return (
    <Captioned title="Appearance">
      <Segments
        label="Appearance"
        options={APPEARANCES}
        value={appearance}
        onChange={(chosen) => dispatch(appearanceChosen(chosen))}
      />
    </Captioned>
  );
}
