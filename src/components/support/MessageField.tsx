import { MAX_MESSAGE_LENGTH } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, Text, TextField } from '@/src/components/ui';
import { useAppDispatch, useKept } from '@/src/store';
import { keptDraft, sendDraft } from '@/src/store/support';

interface MessageFieldProps {
  ticketId: string;
  isClosed: boolean;
}

export function MessageField({ ticketId, isClosed }: MessageFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const [draft = '', keepDraft] = useKept(keptDraft, ticketId);
  return (
    <>
      {isClosed && (
        <Text variant="detail" color="muted">
          This ticket is closed. Writing reopens it.
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <TextField
            label="Message"
            hideLabel
            multiline
            placeholder="Write to support"
            maxLength={MAX_MESSAGE_LENGTH}
            value={draft}
            onChangeText={keepDraft}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          large
          disabled={draft.trim() === ''}
          onPress={() => dispatch(sendDraft(ticketId))}
        />
      </View>
    </>
  );
}
