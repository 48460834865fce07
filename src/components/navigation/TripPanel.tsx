import type { Order, Stop } from '@pannier/domain';
import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { CustomerWait } from '@/src/components/issues';
import { useGoBack } from '@/src/components/layout';
import { BagLabel, NextAction, OfferBar } from '@/src/components/orders';
import type { StopWords } from '@/src/components/plan';
import { SyncNotices } from '@/src/components/sync';
import { Divider, Icon, IconButton, Pinned, Text } from '@/src/components/ui';
import { hasArrived, type Journey } from '@/src/services/journey';

import { JourneyNotice } from './JourneyNotice';
import { RouteChoices } from './RouteChoices';
import { TripFigures } from './TripFigures';
import { TripSheet } from './TripSheet';
import { useJourneyState } from './useJourney';

interface TripPanelProps {
  journey: Journey;
  order: Order;
  stop: Stop;
  words: StopWords;
}

/** What comes and goes is at the top, so the buttons below never move. */
export function TripPanel({ journey, order, stop, words }: TripPanelProps): ReactElement {
  const goBack = useGoBack();
  const [sheetOpen, setSheetOpen] = useState(false);
  const arrived = useJourneyState(journey, hasArrived) || stop.reached;
  return (
    <Pinned className="shrink gap-2 py-3">
      <ScrollView
        alwaysBounceVertical={false}
        className="grow-0"
        contentContainerClassName="gap-2 px-gutter"
      >
        <SyncNotices newestOnly />
        <OfferBar />
        <CustomerWait order={order} />
        {order.state === 'at_store' && order.pickupCode ? (
          <BagLabel code={order.pickupCode} customerFirstName={order.customerFirstName} />
        ) : null}
        {!arrived && (
          <>
            <JourneyNotice journey={journey} />
            <RouteChoices journey={journey} />
            <TripFigures journey={journey} stop={stop} />
            <Divider />
          </>
        )}
        <Pressable
          role="button"
          onPress={() => setSheetOpen(true)}
          className="min-h-target flex-row items-center gap-1 active:opacity-60"
        >
          <View className="flex-1 pr-2">
            <Text variant="strong" numberOfLines={1}>
              {words.name}
            </Text>
            {words.address ? (
              <Text variant="detail" color="muted" numberOfLines={arrived ? undefined : 3}>
                {words.address}
              </Text>
            ) : null}
            {arrived && words.notes ? (
              <Text variant="detail" className="pt-1">
                {words.notes}
              </Text>
            ) : null}
          </View>
          <Text variant="label" color="accent">
            More
          </Text>
          <Icon name="chevron-up" size={18} color="accent" />
        </Pressable>
      </ScrollView>
      <View className="flex-row items-center gap-3 px-gutter">
        <IconButton
          large
          variant="secondary"
          icon="close"
          label="Close navigation"
          onPress={goBack}
        />
        <NextAction order={order} className="flex-1" />
      </View>
      <TripSheet
        visible={sheetOpen}
        onClose={() => setSheetOpen(false)}
        order={order}
        stop={stop}
        words={words}
      />
    </Pinned>
  );
}
