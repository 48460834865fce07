import { useFailureToast } from '@/src/hooks/useFailureToast';
import { useServices } from '@/src/providers/ServicesProvider';
import type { Permission } from '@/src/services';
import { askPermission, useAppDispatch, usePermissions } from '@/src/store';

type PermissionKind = Parameters<typeof askPermission>[0];

export interface Mend {
  label: string;
  onPress: () => void;
}

/** The way to get each permission: its prompt if it has never been shown, or else the settings. */
export function usePermissionMends(): Record<PermissionKind, Mend> {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  const { location, notifications } = usePermissions();
  const showFailure = useFailureToast();

  const mend = (kind: PermissionKind, permission: Permission): Mend =>
    permission === 'unasked'
      ? { label: 'Allow', onPress: () => dispatch(askPermission(kind)).catch(showFailure) }
      : { label: 'Open settings', onPress: () => links.openSettings().catch(showFailure) };

  return {
    foreground: mend('foreground', location.foreground),
    background: mend('background', location.background),
    notifications: mend('notifications', notifications),
  };
}
