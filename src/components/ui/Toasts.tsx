import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/src/design-system';
import { classes } from '@/src/utils/classes';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const KINDS = {
  success: { icon: 'checkmark-circle', ground: 'bg-ink', shownMs: 3000 },
  info: { icon: 'information-circle', ground: 'bg-ink', shownMs: 4000 },
  error: { icon: 'alert-circle', ground: 'bg-danger', shownMs: 6000 },
} as const;

type Kind = keyof typeof KINDS;
type ShowToast = (message: string, kind?: Kind) => void;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('A toast needs <Toasts> above it.');
});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

/** Shows the latest message under the header, clear of Emergency and the main action. */
export function Toasts({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: Kind }>();
  const show = useCallback<ShowToast>(
    (message, kind = 'success') => setToast({ message, kind }),
    [],
  );
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), KINDS[toast.kind].shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View
          role="status"
          className={classes(
            'pointer-events-none absolute left-gutter right-gutter mt-2 flex-row items-center gap-3 rounded-card p-4',
            KINDS[toast.kind].ground,
          )}
          style={{ top: insets.top + sizes.header }}
        >
          <Icon name={KINDS[toast.kind].icon} color="page" />
          <Text variant="label" color="page" className="flex-1">
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}
