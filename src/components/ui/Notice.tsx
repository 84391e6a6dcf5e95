import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BAND_COLORS, RADIUS, SPACING } from '@/constants/theme';
import type { EnergyBand } from '@/lib/energy';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './theme';

interface NoticeProps extends PropsWithChildren {
  band: EnergyBand;
  icon: IconName;
  title: string;
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

/** A statement about the energy budget. `children` are its one-tap actions. */
export function Notice({ band, icon, title, detail, style, children }: NoticeProps): ReactNode {
  const colors = useColors();
  const { text, container } = BAND_COLORS[band];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[container] }, style]}>
      <View style={styles.heading}>
        <Icon name={icon} size={20} color={text} />
        <View style={[layout.fill, layout.chipRow]}>
          <Text variant="label" isBold color={text} style={layout.shrink}>
            {title}
          </Text>
          {detail && (
            <Text variant="paragraph" color={text} style={layout.shrink}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.card - SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: 6 },
  heading: { flexDirection: 'row', gap: 6, padding: SPACING.xs },
});
