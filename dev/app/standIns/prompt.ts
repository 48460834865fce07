import type { Permission } from '@/src/services';

import { handset } from '../../handset';

/** The system's prompt, answered "Allow" unless the permission was refused beforehand. */
export function prompt(name: 'location' | 'background' | 'notifications' | 'camera'): Permission {
  const permissions = handset.get('permissions');
  if (permissions[name] !== 'unasked') return permissions[name];
  handset.set('permissions', { ...permissions, [name]: 'granted' });
  return 'granted';
}
