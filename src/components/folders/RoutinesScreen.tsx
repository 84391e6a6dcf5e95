import { Fragment, type ReactNode } from 'react';

import type { Routine } from '@/lib/model';
import { useDateFormatter, useQuery, useToday } from '@/store/hooks';
import { queryActiveRoutines } from '@/store/queries';

import { EnergyPill } from '../energy/EnergyPill';
import { openTaskEditor } from '../shell/navigation';
import { Button, IconButton } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { BackButton, Screen, ScreenBody, ScreenHeader } from '../ui/Screen';

function RoutineRow({ routine }: { routine: Routine }): ReactNode {
  const today = useToday();
  const { formatRepeat, formatTime, formatNearDate } = useDateFormatter();
  const details = [
    formatRepeat(routine.weekdays),
    routine.time && formatTime(routine.time),
    routine.startDate > today && `from ${formatNearDate(routine.startDate, today)}`,
  ];
  return (
    <ListRow
      icon="repeat"
      title={routine.title}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<EnergyPill kind={routine.kind} energy={routine.energy} />}
      onPress={() => openTaskEditor({ routineId: routine.id })}
    />
  );
}

function addRoutine(): void {
  openTaskEditor({ repeat: 'weekdays' });
}

export function RoutinesScreen(): ReactNode {
  const routines = useQuery(queryActiveRoutines);
  return (
    <Screen>
      <ScreenHeader title="Routines" leading={<BackButton />}>
        <IconButton icon="add" label="New routine" variant="primary" onPress={addRoutine} />
      </ScreenHeader>
      <ScreenBody>
        {routines?.length === 0 && (
          <EmptyState
            illustration="repeat"
            title="No routines yet"
            message="Set a task to repeat, and it shows up on its days by itself."
          >
            <Button label="Add a routine" icon="add" variant="tonal" onPress={addRoutine} />
          </EmptyState>
        )}
        <Card isList>
          {routines?.map((routine, index) => (
            <Fragment key={routine.id}>
              {index > 0 && <Divider />}
              <RoutineRow routine={routine} />
            </Fragment>
          ))}
        </Card>
      </ScreenBody>
    </Screen>
  );
}
