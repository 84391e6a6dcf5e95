import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from './layout';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button without a shape of its own, which dims while pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && layout.pressed]} />;
}
