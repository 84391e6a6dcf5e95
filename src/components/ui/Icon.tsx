import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type ColorName } from '@/constants/theme';

import { useColors } from './theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the meaning. */
export function Icon({ name, size = 22, color = 'textSecondary' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

/** An icon on a tint of `hexColor`, which has the format `#RRGGBB`. */
export function IconTile({ name, hexColor }: { name: IconName; hexColor: string }): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: `${hexColor}26` }]}>
      <Ionicons aria-hidden name={name} size={21} color={hexColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
