import { MAX_ACTIVE_ORDERS } from '@pannier/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Icon, Text, Toggle, usePalette } from '@/src/components/ui';
import { useFailureToast } from '@/src/hooks/useFailureToast';
import { useSettled } from '@/src/hooks/useSettled';
import { useServices } from '@/src/providers/ServicesProvider';
import {
  type Failure,
  setDuty,
  useAction,
  useActiveOrders,
  useLocationProblem,
  useSession,
} from '@/src/store';
import { classes } from '@/src/utils/classes';

function describeDuty(onDuty: boolean, activeCount: number): string {
  if (!onDuty) return activeCount > 0 ? 'No new offers while you finish' : 'Tap to go online';
  return activeCount < MAX_ACTIVE_ORDERS ? 'Ready for offers' : 'No room for more offers';
}

interface DutySwitchProps {
  onDuty: boolean;
  onLocationNeeded: () => void;
}

export function DutySwitch({ onDuty, onLocationNeeded }: DutySwitchProps): ReactElement {
  const palette = usePalette();
  const { haptics } = useServices();
  const showFailure = useFailureToast();
  const duty = useAction(setDuty);
  const settled = useSettled(String(onDuty), useSession().restored);
  const activeCount = useActiveOrders().length;
  const problem = useLocationProblem();
  const needsLocation = !onDuty && (problem === 'denied' || problem === 'switchedOff');
  const color = onDuty ? 'success' : 'onAccent';

  const explain = (failure: Failure): void => {
    if (failure.code !== 'location_needed') return showFailure(failure);
    haptics.play('warning');
    onLocationNeeded();
  };

  return (
    <Pressable
      role="switch"
      aria-label="Online"
      aria-checked={onDuty}
      aria-busy={duty.pending}
      disabled={duty.pending || !settled}
      onPress={() => duty.run(!onDuty).then(() => haptics.play('tap'), explain)}
      className={classes(
        'min-h-action flex-row items-center gap-3 rounded-card border px-4 py-1.5 active:opacity-70',
        onDuty ? 'border-success bg-success-soft' : 'border-accent bg-accent',
      )}
    >
      <View className="w-6">
        {duty.pending ? (
          <ActivityIndicator aria-hidden color={palette[color]} />
        ) : (
          <Icon name={onDuty ? 'radio' : 'power'} size={24} color={color} />
        )}
      </View>
      <View className="flex-1">
        <Text variant="subheading" color={color}>
          {onDuty ? 'Online' : 'Offline'}
        </Text>
        <Text variant="detail" color={color}>
          {needsLocation ? 'Location is needed first' : describeDuty(onDuty, activeCount)}
        </Text>
      </View>
      <Toggle on={onDuty} tone="success" />
    </Pressable>
  );
}
