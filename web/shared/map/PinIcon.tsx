import { home, storefront, warning } from 'ionicons/icons';
import type { ReactElement } from 'react';

const ICON_URLS = { home, storefront, warning };

interface PinIconProps {
  name: keyof typeof ICON_URLS;
  color: string;
}

export function PinIcon({ name, color }: PinIconProps): ReactElement {
  const mask = `url("${ICON_URLS[name]}") center / contain no-repeat`;
  return <div style={{ width: 18, height: 18, background: color, mask, WebkitMask: mask }} />;
}
