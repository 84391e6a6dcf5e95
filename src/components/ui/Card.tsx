import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';

import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './theme';

/** `isList` drops the padding, for rows that bring their own. */
export function Card({ isList, style, ...props }: ViewProps & { isList?: boolean }): ReactNode {
  const { surface } = useColors();
  return (
    <View
      {...props}
      style={[styles.card, isList ? styles.list : styles.padded, { backgroundColor: surface }, style]}
    />
  );
}

/** One row of a card that a virtualized list draws row by row. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactNode {
  const { surface } = useColors();
  return (
    <View
      style={[
        styles.list,
        isFirst && layout.topCorners,
        isLast && layout.bottomCorners,
        { backgroundColor: surface },
      ]}
    >
      {children}
    </View>
  );
}

export function Divider({ inset = 52 }: { inset?: number }): ReactNode {
  return <View style={[styles.divider, { marginLeft: inset, backgroundColor: useColors().divider }]} />;
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="label" isBold color="textSecondary" style={styles.sectionTitle}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
  list: { overflow: 'hidden' },
  divider: { height: 1 },
  sectionTitle: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
