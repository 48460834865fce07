import type { PermissionResponse } from 'expo';

import type { Permission } from '@/src/services';

export function toPermission({ granted, status, canAskAgain }: PermissionResponse): Permission {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'unasked';
  return canAskAgain ? 'denied' : 'blocked';
}
