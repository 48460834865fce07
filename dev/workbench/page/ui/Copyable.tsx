import { copyOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { useTask } from '../useTask';
import { Icon } from '../../../../web/shared/ui';

export interface CopyableProps {
  text: string;
}

export function Copyable({ text }: CopyableProps): ReactElement {
  const { mutate } = useTask();
  const copy = (): Promise<string> =>
    navigator.clipboard.writeText(text).then(() => `Copied ${text}`);
  return (
    <button
      type="button"
      className="copyable"
      aria-label={`Copy ${text}`}
      onClick={() => mutate(copy)}
    >
      {text}
      <Icon icon={copyOutline} size={16} />
    </button>
  );
}
