import type { ReactElement, ReactNode } from 'react';

import { type Task, useTask } from '../useTask';
import { Icon } from '../../../../web/shared/ui';

export interface ActionProps {
  task: Task;
  children: ReactNode;
  icon?: string;
  look?: 'primary' | 'secondary' | 'plain';
  disabled?: boolean;
}

export function Action({
  task,
  children,
  icon,
  look = 'secondary',
  disabled,
}: ActionProps): ReactElement {
  const { mutate, isPending } = useTask();
  return (
    <button
      type="button"
      className={`action ${look}`}
      disabled={disabled}
      aria-busy={isPending}
      onClick={() => isPending || mutate(task)}
    >
      {icon && <Icon icon={icon} size={16} />}
      {children}
    </button>
  );
}
