import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { FormScroll } from './FormScroll';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  busy,
  error,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Overlay
      label={title}
      onClose={() => !busy && onCancel()}
      className="items-center justify-center px-5 pb-12"
    >
      <View className="w-full max-w-96 shrink rounded-sheet border border-line bg-card">
        <FormScroll alwaysBounceVertical={false} contentContainerClassName="gap-3 p-5">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="muted">{message}</Text>}
          {children}
          <FieldError message={error} />
          <View className="gap-2 pt-2">
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              size="regular"
              busy={busy}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="secondary" disabled={busy} onPress={onCancel} />
          </View>
        </FormScroll>
      </View>
    </Overlay>
  );
}
