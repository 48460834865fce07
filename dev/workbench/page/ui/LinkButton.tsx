import type { ReactElement, ReactNode } from 'react';

import { Icon } from '../../../../web/shared/ui';

export interface LinkButtonProps {
  href: string;
  children: ReactNode;
  icon?: string;
  look?: 'secondary' | 'plain';
}

export function LinkButton({
  href,
  children,
  icon,
  look = 'secondary',
}: LinkButtonProps): ReactElement {
  return (
    <a className={`action ${look}`} href={href} target="_blank" rel="noreferrer">
      {icon && <Icon icon={icon} size={16} />}
      {children}
    </a>
  );
}
