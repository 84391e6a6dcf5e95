import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/theme';

/** The layout styles that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centeredText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  /** Chips bring their own vertical margin, which is part of their touch target. */
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  stack: { gap: SPACING.md },
  optionList: { gap: SPACING.sm },
  /** The page margins, and the width limit on a tablet. */
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACING.lg },
  scrollContent: { paddingBottom: SPACING.lg },
  topCorners: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottomCorners: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
