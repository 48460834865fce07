import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Icon, Text } from '@/src/components/ui';
import { useTimes } from '@/src/hooks/useTimes';
import { useAppDispatch } from '@/src/store';
import { discardUnsent, sendOutbox } from '@/src/store/support';
import { classes } from '@/src/utils/classes';

import type { ThreadLine } from './useThread';

const GROUNDS = {
  rider: 'rounded-br border-accent bg-accent',
  agent: 'rounded-bl border-fill bg-fill',
  system: 'rounded-bl border-line bg-card',
};

const PROGRESS = {
  sending: { icon: 'time-outline', color: 'muted', label: 'Sending…' },
  failed: { icon: 'alert-circle', color: 'danger', label: 'Not sent' },
  sent: { icon: 'checkmark', color: 'muted', label: 'Sent' },
} as const;

interface MessageBubbleProps {
  line: ThreadLine;
}

export function MessageBubble({ line }: MessageBubbleProps): ReactElement {
  const dispatch = useAppDispatch();
  const { dayAndClock } = useTimes();
  const stored = 'id' in line ? line : undefined;
  const state = 'state' in line ? line.state : 'sent';
  const author = stored?.author ?? 'rider';
  const isOwn = author === 'rider';
  const { icon, color, label } = PROGRESS[state];
  const bylines = {
    rider: label,
    agent: `${stored?.agentName}, support`,
    system: 'Automatic message',
  };

  return (
    <View className={classes('gap-1 pb-3', isOwn ? 'items-end' : 'items-start')}>
      <View className={classes('max-w-[85%] rounded-sheet border px-3.5 py-2.5', GROUNDS[author])}>
        <Text selectable color={isOwn ? 'onAccent' : 'ink'}>
          {line.text}
        </Text>
      </View>
      <View className="max-w-full flex-row items-center gap-1">
        {isOwn && <Icon name={icon} size={14} color={color} />}
        <Text variant="caption" color={color} className="shrink">
          {bylines[author]}
          {stored && ` · ${dayAndClock(stored.at)}`}
        </Text>
      </View>
      {state === 'failed' && (
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button
            label="Delete"
            variant="plain"
            onPress={() => dispatch(discardUnsent(line.clientId))}
          />
          <Button label="Send again" variant="secondary" onPress={() => dispatch(sendOutbox())} />
        </View>
      )}
    </View>
  );
}
