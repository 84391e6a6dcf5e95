import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FONTS, SPACING, TYPOGRAPHY } from '@/constants/theme';

import type { DraftProps } from './draftProps';
import { Card, Divider } from '../ui/Card';
import { Caption } from '../ui/Text';
import { FieldError, TextInput } from '../ui/TextField';

interface TextCardProps extends DraftProps {
  titleError: string | null;
  notesError: string | null;
  isNew: boolean;
}

export function TextCard({ draft, onChange, titleError, notesError, isNew }: TextCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Caption>Title</Caption>
      <TextInput
        aria-label="Title"
        placeholder="What's the task?"
        value={draft.title}
        onChangeText={(title) => onChange({ title })}
        autoFocus={isNew}
        multiline
        blurOnSubmit
        returnKeyType="done"
        style={styles.title}
      />
      <FieldError message={titleError} />
      <Divider inset={0} />
      <TextInput
        aria-label="Notes"
        placeholder="Add notes"
        value={draft.notes}
        onChangeText={(notes) => onChange({ notes })}
        multiline
        style={styles.notes}
      />
      <FieldError message={notesError} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md, paddingBottom: SPACING.xs, gap: 0 },
  title: {
    fontFamily: FONTS.extraBold,
    fontSize: 19,
    marginTop: -SPACING.xs,
    paddingTop: 10,
    paddingBottom: 10,
  },
  notes: {
    maxHeight: 160,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    fontSize: TYPOGRAPHY.paragraph.fontSize,
    textAlignVertical: 'top',
  },
});
