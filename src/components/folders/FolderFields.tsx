import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FOLDER_COLORS } from '@/constants/folders';
import { RADIUS } from '@/constants/theme';

import type { FolderForm } from './useFolderForm';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Caption } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export function FolderFields({ form, onSubmit }: { form: FolderForm; onSubmit: () => void }): ReactNode {
  const { text } = useColors();
  return (
    <View style={layout.stack}>
      <TextField
        label="Name"
        defaultValue={form.initialName}
        error={form.nameError}
        autoFocus={form.isNew}
        returnKeyType="done"
        onChangeText={form.setName}
        onSubmitEditing={onSubmit}
      />
      <View>
        <Caption>Colour</Caption>
        <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
          {FOLDER_COLORS.map(({ name, value }) => {
            const isSelected = value === form.color.toUpperCase();
            return (
              <Touchable
                key={value}
                role="radio"
                aria-label={name}
                aria-checked={isSelected}
                onPress={() => form.setColor(value)}
                style={styles.target}
              >
                <View style={[styles.ring, isSelected && { borderColor: text }]}>
                  <View style={[styles.swatch, { backgroundColor: value }]}>
                    {isSelected && <Icon name="checkmark" color="onAccent" />}
                  </View>
                </View>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { width: '25%', minHeight: 56, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: 'transparent' },
  swatch: { width: 38, height: 38, borderRadius: 19, alignItems: 'center', justifyContent: 'center' },
});
