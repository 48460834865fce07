import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, FieldError, Sheet, Text } from '@/src/components/ui';
import { useSettled } from '@/src/hooks/useSettled';
import { useAppSelector, useRider } from '@/src/store';
import { selectConfirmedAlert } from '@/src/store/support';

import { AlertProgress } from './AlertProgress';
import { servicesNumber } from './numbers';
import type { Dialler } from './useDialler';
import { useReportSafe } from './useReportSafe';

interface EmergencySheetProps {
  dialler: Dialler;
  onClose: () => void;
}

export function EmergencySheet({ dialler, onClose }: EmergencySheetProps): ReactElement {
  const { dial, undialled } = dialler;
  const router = useRouter();
  const rider = useRider();
  const ticketId = useAppSelector((state) => selectConfirmedAlert(state)?.id);
  const reportSafe = useReportSafe();
  // A frightened second tap must land neither on "I'm safe" nor beside the sheet.
  const settled = useSettled('emergency');
  const contactPhone = rider?.emergencyContactPhone;

  const closingWith = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <Sheet visible title="Emergency" onClose={() => settled && onClose()}>
      <AlertProgress />
      <FieldError
        message={undialled && `The call did not start. Try again, or dial ${undialled} yourself.`}
      />
      <View className="gap-2">
        <Button
          label={`Call ${servicesNumber(rider)}`}
          variant="danger"
          icon="call"
          onPress={() => dial(servicesNumber(rider))}
        />
        {contactPhone ? (
          <Button
            label={`Call ${rider.emergencyContactName}`}
            variant="dangerSoft"
            size="large"
            icon="person"
            onPress={() => dial(contactPhone)}
          />
        ) : (
          <Text variant="detail" color="muted" className="py-1 text-center">
            You can save an emergency contact in Profile.
          </Text>
        )}
        <Button
          label="Write to support"
          variant="secondary"
          icon="chatbubbles-outline"
          disabled={!ticketId}
          held={!settled}
          onPress={closingWith(() => router.navigate(`/support/${ticketId}`))}
        />
        <Button
          label="I'm safe"
          variant="outline"
          icon="shield-checkmark-outline"
          held={!settled}
          onPress={closingWith(reportSafe)}
        />
      </View>
    </Sheet>
  );
}
