import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { formatCount } from '@/lib/numberFormat';
import { useAppState, useQuery } from '@/store/hooks';
import { getFolderCounts, queryFolderOverview, type FolderOverview } from '@/store/queries';

import { NO_FOLDER_ID, openFolderEditor } from '../shell/navigation';
import { Button } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { Icon, IconTile, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Screen, ScreenBody, ScreenHeader } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';

const DIVIDER_INSET = 72;

interface FolderRowProps {
  id: string | null;
  name: string;
  color: string;
  icon: IconName;
  overview: FolderOverview;
}

function FolderRow({ id, name, color, icon, overview }: FolderRowProps): ReactNode {
  const { taskCount, doneCount, pendingCount } = getFolderCounts(overview, id);
  const subtitle = taskCount === 0 ? 'No tasks yet' : `${pendingCount} to do · ${doneCount} done`;
  const trailing = (
    <View style={layout.row}>
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {taskCount}
      </Text>
      <Icon name="chevron-forward" size={18} />
    </View>
  );
  return (
    <ListRow
      aria-label={`${name}, ${subtitle}, ${taskCount} in all`}
      leading={<IconTile name={icon} hexColor={color} />}
      title={name}
      subtitle={subtitle}
      trailing={trailing}
      onPress={() =>
        router.navigate({ pathname: '/folders/[folderId]', params: { folderId: id ?? NO_FOLDER_ID } })
      }
    />
  );
}

export function FoldersScreen(): ReactNode {
  const colors = useColors();
  const folders = useAppState((state) => state.folders);
  const overview = useQuery(queryFolderOverview);
  return (
    <Screen>
      <ScreenHeader title="Folders">
        <Button
          label="New folder"
          icon="add"
          maxFontScale={COMPACT_FONT_SCALE}
          onPress={() => openFolderEditor()}
        />
      </ScreenHeader>
      {overview && (
        <ScreenBody>
          <View style={layout.stack}>
            {folders.length > 0 && (
              <Card isList>
                {folders.map(({ id, name, color }, index) => (
                  <Fragment key={id}>
                    {index > 0 && <Divider inset={DIVIDER_INSET} />}
                    <FolderRow id={id} name={name} color={color} icon="folder" overview={overview} />
                  </Fragment>
                ))}
              </Card>
            )}
            <Card isList>
              <FolderRow
                id={null}
                name="No folder"
                color={colors.neutralFill}
                icon="file-tray"
                overview={overview}
              />
              <Divider inset={DIVIDER_INSET} />
              <ListRow
                leading={<IconTile name="repeat" hexColor={colors.accent} />}
                title="Routines"
                subtitle={
                  overview.routines.length === 0
                    ? 'Tasks that repeat'
                    : formatCount(overview.routines.length, 'repeating task')
                }
                onPress={() => router.navigate('/folders/routines')}
              />
            </Card>
          </View>
        </ScreenBody>
      )}
    </Screen>
  );
}
