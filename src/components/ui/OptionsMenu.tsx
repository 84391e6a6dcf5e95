import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Menu } from 'react-native-paper';

import { RADIUS, SPACING } from '@/constants/theme';

import { IconButton } from './Button';
import type { IconName } from './Icon';
import { layout } from './layout';
import { ListRow } from './ListRow';
import { useColors } from './theme';

const MENU_WIDTH = 260;

export interface MenuOption {
  label: string;
  icon: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

export function OptionsMenu({ label, options }: { label: string; options: MenuOption[] }): ReactNode {
  const { raisedSurface, divider } = useColors();
  const { width, fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: MenuOption): void {
    setIsOpen(false);
    option.onPress();
  }

  const anchor = <IconButton icon="ellipsis-horizontal" label={label} onPress={() => setIsOpen(true)} />;
  // A closed Paper menu runs its closing animation on mount, which also closes a menu opened meanwhile.
  if (!isOpen) return anchor;
  return (
    <Menu
      visible
      onDismiss={() => setIsOpen(false)}
      anchor={anchor}
      anchorPosition="bottom"
      // Android is edge-to-edge, so the measured anchor position already includes the status bar.
      statusBarHeight={0}
      contentStyle={[styles.menu, { backgroundColor: raisedSurface, borderColor: divider }]}
    >
      <View
        role="menu"
        aria-label={label}
        style={{ width: Math.min(MENU_WIDTH * fontScale, width - SPACING.xxl) }}
      >
        {options.map((option) => (
          <View key={option.label} style={option.isDisabled && layout.disabled}>
            <ListRow
              role="menuitem"
              title={option.label}
              icon={option.icon}
              trailing={null}
              disabled={option.isDisabled}
              onPress={() => selectOption(option)}
            />
          </View>
        ))}
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { marginTop: SPACING.xs, paddingVertical: SPACING.xs, borderRadius: RADIUS.card, borderWidth: 1 },
});
