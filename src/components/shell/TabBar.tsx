import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLOATING_SHADOW, SPACING } from '@/constants/theme';

import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Caption } from '../ui/Text';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface Tab {
  name: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

export const TABS: Tab[] = [
  { name: 'index', label: 'Day', icon: 'today-outline', selectedIcon: 'today' },
  { name: 'calendar', label: 'Calendar', icon: 'calendar-outline', selectedIcon: 'calendar' },
  { name: 'stats', label: 'Stats', icon: 'stats-chart-outline', selectedIcon: 'stats-chart' },
  { name: 'folders', label: 'Folders', icon: 'folder-outline', selectedIcon: 'folder' },
  { name: 'settings', label: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
];

function TabButton({
  tab,
  isSelected,
  onPress,
}: {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const { accentContainer } = useColors();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={tab.label}
      aria-selected={isSelected}
      // iOS shows this enlarged on a long press, since five labels leave no room to scale.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.label}
      onPress={onPress}
      style={[styles.tab, isSelected && { backgroundColor: accentContainer }]}
    >
      <Icon name={isSelected ? tab.selectedIcon : tab.icon} color={color} />
      <Caption
        color={color}
        isBold={isSelected}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {tab.label}
      </Caption>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();

  function selectTab(name: string): void {
    // A nested stack returns to its first screen on this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (state.routes[state.index]?.name !== name) navigation.navigate(name);
  }

  return (
    <View style={[layout.column, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      <View role="tablist" style={[styles.bar, { backgroundColor: colors.surface }]}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={state.routes[state.index]?.name === tab.name}
            onPress={() => selectTab(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginTop: SPACING.sm,
    padding: 5,
    borderRadius: 26,
    boxShadow: FLOATING_SHADOW,
  },
  tab: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', borderRadius: 21 },
  label: { fontSize: 12, lineHeight: 17 },
});
