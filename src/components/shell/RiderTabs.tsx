import { type BottomTabNavigationOptions, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnreadTickets } from '@/src/components/support';
import { Icon, usePalette } from '@/src/components/ui';
import { sizes, typeScale } from '@/src/design-system';
import { useOrders } from '@/src/store';

type TabIcon = 'home' | 'time' | 'wallet' | 'chatbubbles' | 'person';

function tab(title: string, icon: TabIcon, count = 0, counted = ''): BottomTabNavigationOptions {
  return {
    title,
    ...(count > 0 && {
      tabBarBadge: count,
      tabBarAccessibilityLabel: `${title}, ${count} ${counted}`,
    }),
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'accent' : 'muted'}
      />
    ),
  };
}

export function RiderTabs(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const unreadTickets = useUnreadTickets();
  const offers = useOrders().orders.filter(({ state }) => state === 'offered').length;
  const { size, lineHeight, weight } = typeScale.caption;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.muted,
        tabBarBadgeStyle: { color: palette.onAccent, fontWeight: weight, end: -12 },
        tabBarLabelPosition: 'below-icon',
        // Five labels share 320 points. On iOS a long press shows one enlarged.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: size, lineHeight, fontWeight: weight, marginHorizontal: -5 },
        tabBarStyle: { height: sizes.tabBar + insets.bottom, paddingTop: 2 },
      }}
    >
      <Tabs.Screen name="index" options={tab('Home', 'home', offers, 'on offer')} />
      <Tabs.Screen name="history" options={tab('History', 'time')} />
      <Tabs.Screen name="earnings" options={tab('Earnings', 'wallet')} />
      <Tabs.Screen
        name="support"
        options={tab('Support', 'chatbubbles', unreadTickets, 'unread')}
      />
      <Tabs.Screen name="profile" options={tab('Profile', 'person')} />
    </Tabs>
  );
}
