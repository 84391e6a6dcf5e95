import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getSignedEnergy } from '@/lib/energy';
import type { Task } from '@/lib/model';
import { formatPercent } from '@/lib/numberFormat';
import { adjustPlannedEnergy, listDestinations } from '@/lib/planning/destination';
import { abbreviateTitle } from '@/lib/text';
import { useDateFormatter, useToday } from '@/store/hooks';

import type { Planner } from './usePlanner';
import { layout } from '../ui/layout';
import { RadioOption } from '../ui/RadioOption';
import { Sheet } from '../ui/Sheet';

interface DestinationSheetProps {
  planner: Planner;
  task: Task;
  onClose: () => void;
}

export function DestinationSheet({ planner, task, onClose }: DestinationSheetProps): ReactNode {
  const today = useToday();
  const { formatDateWithWeekday } = useDateFormatter();
  const { destinations, resultingDays } = planner.proposal;
  const currentDate = destinations.get(task.id)?.date ?? '';
  const daysWithoutTask = adjustPlannedEnergy(resultingDays, currentDate, -getSignedEnergy(task));

  return (
    <Sheet title={`Move ${abbreviateTitle(task.title)} to`} onDismiss={onClose}>
      <View role="radiogroup" aria-label="Day" style={layout.optionList}>
        {listDestinations(task, daysWithoutTask, planner.input.reserveEnergy).map(
          ({ date, plannedEnergy, isBelowReserve }) => (
            <RadioOption
              key={date}
              label={formatDateWithWeekday(date, today)}
              description={`Would end at ${formatPercent(plannedEnergy)}${isBelowReserve ? ' · tight' : ''}`}
              isSelected={date === currentDate}
              onPress={() => {
                planner.chooseDate(task, date);
                onClose();
              }}
            />
          ),
        )}
      </View>
    </Sheet>
  );
}
