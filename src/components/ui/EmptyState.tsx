import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Card } from './Card';
import { Illustration, type IllustrationName } from './Illustration';
import { layout } from './layout';
import { Text } from './Text';

/** On a shorter window the illustration would push the actions out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 640;

interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** `children` are the actions that the message points to. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  const isIllustrated = useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  return (
    <Card style={[styles.card, isIllustrated && styles.tallCard]}>
      {isIllustrated && <Illustration name={illustration} />}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" style={layout.centeredText}>
          {title}
        </Text>
        <Text variant="paragraph" color="textSecondary" style={layout.centeredText}>
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md },
  tallCard: { paddingVertical: SPACING.xl },
  texts: { alignSelf: 'stretch', gap: 2 },
});
