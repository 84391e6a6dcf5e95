import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useServices } from '@/store/hooks';

import { BackupSection } from './BackupSection';
import { DeleteAllSection } from './DeleteAllSection';
import { RemindersSection } from './RemindersSection';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Screen, ScreenBody, ScreenHeader } from '../ui/Screen';
import { Caption } from '../ui/Text';
import { useColors } from '../ui/theme';

export function SettingsScreen(): ReactNode {
  const { system } = useServices();
  const { accent } = useColors();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenBody>
        <Card isList style={styles.privacyCard}>
          <ListRow
            leading={<IconTile name="lock-closed" hexColor={accent} />}
            title="Everything stays on this phone"
            subtitle="No account, no servers, no tracking."
          />
        </Card>
        <BackupSection />
        <RemindersSection />
        <DeleteAllSection />
        <Caption style={[layout.centeredText, styles.version]}>Leeway {system.appVersion}</Caption>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyCard: { paddingVertical: SPACING.xs },
  version: { marginTop: SPACING.lg },
});
