import type { Ticket } from '@pannier/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { IconTile, Text } from '@/src/components/ui';
import { GUTTER } from '@/src/design-system';

import { CATEGORY_ICONS } from './looks';
import { MessageBubble } from './MessageBubble';
import type { ThreadLine } from './useThread';

// Follows new messages, unless the rider has scrolled up by more than this share of the list.
const FOLLOWING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

interface MessageListProps {
  ticket: Ticket | undefined;
  lines: ThreadLine[];
}

export function MessageList({ ticket, lines }: MessageListProps): ReactElement {
  const list = useRef<FlashListRef<ThreadLine>>(null);
  const last = lines.at(-1);
  const justWritten = last && 'state' in last ? last.clientId : undefined;

  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd();
  }, [justWritten]);

  return (
    // The keyboard shrinks the list, which would hide the newest messages.
    <View className="flex-1" onLayout={() => list.current?.scrollToEnd({ animated: false })}>
      <FlashList
        ref={list}
        data={lines}
        keyExtractor={({ clientId }) => clientId}
        renderItem={({ item }) => <MessageBubble line={item} />}
        maintainVisibleContentPosition={FOLLOWING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: GUTTER }}
        tabIndex={0}
        ListHeaderComponent={
          ticket && (
            <View className="items-center gap-1 py-5">
              <IconTile
                icon={CATEGORY_ICONS[ticket.category]}
                tone={ticket.alert ? 'danger' : 'accent'}
              />
              <Text role="heading" variant="strong" className="pt-1 text-center">
                {ticket.subject}
              </Text>
              <Text variant="detail" color="muted" className="text-center">
                {ticket.storeName}
              </Text>
            </View>
          )
        }
      />
    </View>
  );
}
