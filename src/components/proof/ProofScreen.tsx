import { MAX_NOTE_LENGTH, type Order, PIN_LENGTH } from '@pannier/domain';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CallCustomerButton } from '@/src/components/calls';
import { CustomerWait, ReportIssueButton } from '@/src/components/issues';
import { Screen } from '@/src/components/layout';
import { StopCard } from '@/src/components/orders';
import {
  Banner,
  type BannerProps,
  Button,
  CodeBoxes,
  Segments,
  Text,
  TextField,
} from '@/src/components/ui';
import { useServices } from '@/src/providers/ServicesProvider';

import { PhotoFrame } from './PhotoFrame';
import { type PinObstacle, useProof } from './useProof';

const METHODS = [
  { value: 'pin', label: 'Customer PIN' },
  { value: 'photo', label: 'Photo' },
] as const;

const OBSTACLES: Record<PinObstacle, BannerProps> = {
  locked: {
    icon: 'lock-closed',
    title: 'Too many wrong PINs',
    message: 'Take a photo to finish this delivery.',
  },
  offline: {
    icon: 'cloud-offline',
    title: 'A PIN needs a connection',
    message: 'Take a photo instead. It is sent once there is a connection.',
  },
};

export interface ProofScreenProps {
  order: Order;
}

export function ProofScreen({ order }: ProofScreenProps): ReactElement {
  const { links } = useServices();
  const proof = useProof(order);
  if (order.state !== 'near_customer') return <Redirect href={`/orders/${order.id}`} />;

  const footer =
    proof.method === 'photo' && !proof.photoUri ? (
      <Button label="Take photo" icon="camera" busy={proof.busy} onPress={proof.takePhoto} />
    ) : (
      <Button label="Confirm delivery" busy={proof.busy} onPress={proof.confirm} />
    );

  return (
    <Screen title="Proof of delivery" footer={footer}>
      <StopCard
        icon="home"
        caption={order.pickupCode ? `Give bag ${order.pickupCode} to` : 'Give the order to'}
        name={order.customerFirstName}
        address={order.dropAddress}
        notes={order.notes}
        current
      />
      {proof.pinObstacle ? (
        <Banner tone="warning" {...OBSTACLES[proof.pinObstacle]} />
      ) : (
        <Segments
          label="Kind of proof"
          options={METHODS}
          value={proof.method}
          onChange={proof.chooseMethod}
        />
      )}
      {proof.method === 'pin' ? (
        <View className="gap-2">
          <Text color="muted">
            Ask {order.customerFirstName} for the PIN on their tracking page.
          </Text>
          <CodeBoxes
            label="Four-digit PIN"
            length={PIN_LENGTH}
            value={proof.pin}
            onChange={proof.typePin}
            error={proof.pinError}
          />
        </View>
      ) : (
        <>
          {proof.cameraDenied && (
            <Banner
              tone="danger"
              title="The camera is not allowed"
              message="Allow it to take a photo of the delivery."
              action={{ label: 'Open settings', onPress: () => links.openSettings() }}
            />
          )}
          <PhotoFrame uri={proof.photoUri} busy={proof.busy} onRetake={proof.takePhoto} />
        </>
      )}
      <TextField
        label="Note (optional)"
        placeholder="Who took it, or where you left it"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={proof.note}
        onChangeText={proof.typeNote}
      />
      <View className="gap-2">
        <CustomerWait order={order} />
        <CallCustomerButton order={order} />
        <ReportIssueButton order={order} />
      </View>
    </Screen>
  );
}
