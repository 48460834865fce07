import type { ReactElement } from 'react';

import { Banner } from '../../shared';

interface ProblemProps {
  error: Error | null;
}

export function Problem({ error }: ProblemProps): ReactElement | null {
  return error && <Banner tone="danger">{error.message}</Banner>;
}
