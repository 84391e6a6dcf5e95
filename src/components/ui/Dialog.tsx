import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useColors } from './theme';

export type DialogAction = ComponentProps<typeof Button>;

interface DialogProps extends PropsWithChildren {
  title: string;
  message: string;
  actions: DialogAction[];
  onDismiss?: () => void;
}

/** Buttons share a line while they fit, and stack otherwise. */
export function ButtonRow({ actions }: { actions: DialogAction[] }): ReactNode {
  return (
    <View style={styles.buttons}>
      {actions.map((action) => (
        <Button key={action.label} {...action} style={styles.button} />
      ))}
    </View>
  );
}

export function createCancelAction(onPress: () => void, label = 'Cancel'): DialogAction {
  return { label, variant: 'tonal', onPress };
}

export function Dialog({ title, message, actions, onDismiss, children }: DialogProps): ReactNode {
  const { surface } = useColors();
  return (
    <Overlay onDismiss={onDismiss} style={styles.wrapper}>
      <View role="alertdialog" aria-label={title} style={[styles.panel, { backgroundColor: surface }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="paragraph" color="textSecondary">
            {message}
          </Text>
          {children}
          <ButtonRow actions={actions} />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  wrapper: { padding: SPACING.lg },
  panel: { flexShrink: 1, width: '100%', maxWidth: 400, alignSelf: 'center', borderRadius: RADIUS.card },
  scroll: { flexGrow: 0 },
  content: { padding: 20, gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
