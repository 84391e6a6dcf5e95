import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Caption, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: ColorName;
  leading?: ReactNode;
  /** Moves below the title when the two do not fit on one line. */
  value?: ReactNode;
  /** Defaults to a chevron on a row with `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  leading,
  value,
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={color} />}
      <View style={[layout.fill, layout.spreadRow]}>
        <View style={value ? layout.shrink : layout.fill}>
          <Text color={color}>{title}</Text>
          {subtitle !== undefined && <Caption>{subtitle}</Caption>}
        </View>
        {value}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});
