import { useSegments } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { PropsWithChildren, ReactNode } from 'react';

import { TabBar, TABS } from './TabBar';
import { AlarmOfferDialog } from '../settings/AlarmOfferDialog';
import { OverlayHost } from '../ui/OverlayHost';

const TAB_BAR_TOAST_OFFSET = 80;
const QUICK_ADD_TOAST_OFFSET = 140;

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

function TabsOverlayHost({ children }: PropsWithChildren): ReactNode {
  const isDayScreen = useSegments().length <= 1;
  return (
    <OverlayHost toastOffset={isDayScreen ? QUICK_ADD_TOAST_OFFSET : TAB_BAR_TOAST_OFFSET}>
      {children}
    </OverlayHost>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <TabsOverlayHost>
      <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <AlarmOfferDialog />
    </TabsOverlayHost>
  );
}
