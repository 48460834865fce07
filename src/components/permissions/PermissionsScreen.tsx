import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Screen } from '@/src/components/layout';
import { Button, Explainer, type ExplainerProps, Text } from '@/src/components/ui';
import { useFailureToast } from '@/src/hooks/useFailureToast';
import {
  type AppThunk,
  askPermission,
  permissionsExplained,
  useAction,
  useAppDispatch,
} from '@/src/store';

const REASONS: ExplainerProps[] = [
  {
    icon: 'navigate',
    title: 'Location while you use the app',
    text: 'To offer you nearby orders and guide you to each door. You cannot go online without it.',
  },
  {
    icon: 'phone-portrait',
    title: 'Location in the background',
    text: 'While you are online or on an order, Pannier shares your location with your customer and support, even when the app is closed or not in use. It stops when you finish.',
  },
  {
    icon: 'notifications',
    title: 'Notifications',
    text: 'So you hear each offer in the minute that it lasts, and replies from support.',
  },
];

/** Phones refuse to ask for background location before foreground location is allowed. */
const askInTurn =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { services }) => {
    await dispatch(askPermission('foreground'));
    const { foreground } = await services.location.access();
    if (foreground === 'granted') await dispatch(askPermission('background'));
    await dispatch(askPermission('notifications'));
    dispatch(permissionsExplained());
  };

export function PermissionsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const ask = useAction(askInTurn);
  const showFailure = useFailureToast();
  return (
    <Screen
      title="Permissions"
      back={false}
      footer={
        <>
          <Button
            label="Continue"
            busy={ask.pending}
            onPress={() => ask.run().catch(showFailure)}
          />
          {/* Google Play wants a way to refuse here. Apple wants only the system's prompt to offer one. */}
          {Platform.OS !== 'ios' && (
            <Button
              label="Not now"
              variant="plain"
              onPress={() => dispatch(permissionsExplained())}
            />
          )}
        </>
      }
    >
      <View className="gap-1 pt-2">
        <Text variant="title">Before your first ride</Text>
        <Text color="muted">Your phone will ask you for three things.</Text>
      </View>
      <View className="gap-6 pt-2">
        {REASONS.map((reason) => (
          <Explainer key={reason.title} {...reason} />
        ))}
      </View>
    </Screen>
  );
}
