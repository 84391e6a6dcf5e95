import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';

import { IconButton } from './Button';
import { layout } from './layout';
import { Caption, Text } from './Text';
import { useColors } from './theme';
import { useIsNarrow } from './useIsNarrow';

/** The page background, clear of the status bar and of side cutouts. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const insetPadding = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[layout.fill, insetPadding, { backgroundColor: useColors().background }]}>{children}</View>
  );
}

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A back or close button. The title is smaller beside one. */
  leading?: ReactNode;
}

/** `children` are the actions at the trailing edge. */
export function ScreenHeader({ title, subtitle, leading, children }: ScreenHeaderProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View style={[layout.column, styles.header, isNarrow && styles.narrowHeader]}>
      {leading}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={isNarrow ? 1 : COMPACT_FONT_SCALE}
          style={(isNarrow || !!leading) && styles.smallTitle}
        >
          {title}
        </Text>
        {subtitle !== undefined && <Caption maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{subtitle}</Caption>}
      </View>
      {children}
    </View>
  );
}

export function BackButton(): ReactNode {
  return <IconButton icon="chevron-back" label="Back" onPress={router.back} />;
}

/** The scrolling content of a screen. */
export function ScreenBody({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, layout.scrollContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 72, flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: SPACING.sm },
  narrowHeader: { minHeight: 64, gap: 2 },
  titles: { flex: 1, paddingLeft: SPACING.xs },
  smallTitle: { fontSize: 21, lineHeight: 28 },
});
