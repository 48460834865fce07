import { formatPoint, type Order, type Point, type Stop } from '@pannier/domain';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';

import { CallCustomerButton } from '@/src/components/calls';
import { IssueSheet } from '@/src/components/issues';
import { StopNotes } from '@/src/components/orders';
import { StopPlan, type StopWords } from '@/src/components/plan';
import { Banner, Button, Sheet, Text } from '@/src/components/ui';
import { useServices } from '@/src/providers/ServicesProvider';

/** Android lets the rider choose among their maps apps. Only the coordinates leave Pannier. */
function mapsAppUrl(point: Point): string {
  const place = formatPoint(point);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${place}`
    : `geo:${place}?q=${place}`;
}

interface TripSheetProps {
  visible: boolean;
  onClose: () => void;
  order: Order;
  stop: Stop;
  words: StopWords;
}

export function TripSheet({ visible, onClose, order, stop, words }: TripSheetProps): ReactElement {
  const router = useRouter();
  const { links } = useServices();
  const [noMapsApp, setNoMapsApp] = useState(false);
  const [reporting, setReporting] = useState(false);

  const goToOrder = (orderId: string): void => {
    onClose();
    if (orderId !== order.id) router.replace(`/orders/${orderId}/navigation`);
  };

  const showOrder = (): void => {
    onClose();
    router.dismissTo(`/orders/${order.id}`);
  };

  const reportIssue = (): void => {
    onClose();
    setReporting(true);
  };

  return (
    <>
      <Sheet visible={visible} title={words.task} onClose={onClose}>
        {words.address ? <Text selectable>{words.address}</Text> : null}
        <StopNotes notes={words.notes} />
        <StopPlan onOpen={goToOrder} />
        <View className="gap-2">
          <Button
            variant="secondary"
            icon="receipt-outline"
            label="Order details"
            onPress={showOrder}
          />
          <CallCustomerButton order={order} />
          <Button
            variant="secondary"
            icon="flag-outline"
            label="Report issue"
            onPress={reportIssue}
          />
          <Button
            variant="secondary"
            icon="open-outline"
            label="Open in another maps app"
            onPress={() => links.open(mapsAppUrl(stop.point)).catch(() => setNoMapsApp(true))}
          />
          {noMapsApp && <Banner tone="warning" message="This phone has no other maps app." />}
        </View>
      </Sheet>
      <IssueSheet order={order} visible={reporting} onClose={() => setReporting(false)} />
    </>
  );
}
