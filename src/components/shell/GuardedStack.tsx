import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { EmergencyButton } from '@/src/components/emergency';
import { TopBarEndContext } from '@/src/components/layout';
import { useRequestedScreen } from '@/src/hooks/useRequestedScreen';
import { useSession, useSettings } from '@/src/store';

import { ScreenCrash } from './ScreenCrash';

/** Says who may see each route. Someone on a route that closes lands on the first that is open. */
export function GuardedStack(): ReactElement | null {
  const { status } = useSession();
  const { firstRun } = useSettings();
  const loading = status === 'loading';
  const signedIn = status === 'signedIn';
  useRequestedScreen();

  useEffect(() => {
    if (!loading) hideSplash();
  }, [loading]);

  if (loading) return null;
  return (
    <TopBarEndContext value={signedIn && <EmergencyButton />}>
      <View role="main" className="flex-1">
        <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={ScreenCrash}>
          <Stack.Protected guard={!signedIn}>
            <Stack.Screen name="(auth)/sign-in" />
            <Stack.Screen name="(auth)/code" />
            <Stack.Screen name="(auth)/password" />
          </Stack.Protected>
          <Stack.Protected guard={signedIn && firstRun}>
            <Stack.Screen name="permissions" />
          </Stack.Protected>
          <Stack.Protected guard={signedIn && !firstRun}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="orders/[id]/index" />
            <Stack.Screen name="orders/[id]/navigation" />
            <Stack.Screen name="orders/[id]/proof" />
            <Stack.Screen name="support/new" />
            <Stack.Screen name="support/[id]" />
          </Stack.Protected>
        </Stack>
      </View>
    </TopBarEndContext>
  );
}
