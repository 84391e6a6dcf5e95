import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';

import { IconButton } from './Button';
import { layout } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { TIMING, useColors } from './theme';

const SLIDE_DISTANCE = 120;

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  onDismiss?: () => void;
}

function SheetPanel({ title, subtitle, footer, onDismiss, children }: SheetProps): ReactNode {
  const { surface } = useColors();
  const { bottom } = useSafeAreaInsets();
  const translateY = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => translateY.set(withTiming(0, TIMING.sheet)), [translateY]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[
        styles.panel,
        layout.topCorners,
        { backgroundColor: surface, paddingBottom: bottom + SPACING.md },
        slideStyle,
      ]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {onDismiss && (
          <IconButton icon="close" label={`Close ${title}`} variant="plain" onPress={onDismiss} />
        )}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {subtitle !== undefined && (
          <Text variant="paragraph" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

export function Sheet(props: SheetProps): ReactNode {
  return (
    <Overlay onDismiss={props.onDismiss} style={styles.wrapper}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: SPACING.lg },
  panel: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1, fontSize: 22, lineHeight: 30 },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs, gap: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
