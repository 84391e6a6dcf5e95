import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type DraggableFlatListProps,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { reorderTask } from '@/store/actions/taskActions';
import { useAppState, useAppStore } from '@/store/hooks';

import type { DayRow } from './dayRows';
import { DayTaskRow } from './DayTaskRow';
import type { EnergyLevels } from '../energy/Battery';
import { COMPACT_METER_SCROLL_OFFSET, CompactMeter } from '../energy/Meter';
import { layout } from '../ui/layout';

/** The default spring overshoots and takes long to settle, which delays the drop. */
const DROP_ANIMATION = { damping: 40, stiffness: 400, mass: 0.6, overshootClamping: true };

/** Above the distance at which a scroll starts, so that the list's pan does not take scrolls. */
const DRAG_ACTIVATION_DISTANCE = 20;

type DragValues = Parameters<NonNullable<DraggableFlatListProps<DayRow>['onAnimValInit']>>[0];

interface DayTaskListProps {
  rows: DayRow[];
  header: ReactElement;
  footer: ReactElement | null;
  levels: EnergyLevels;
  /** Keeps the last row in view. */
  isFollowingEnd: boolean;
}

function renderRow({ item, drag, isActive }: RenderItemParams<DayRow>): ReactNode {
  return <DayTaskRow {...item} isDragged={isActive} onDragStart={drag} />;
}

function getRowKey(row: DayRow): string {
  return row.task.id;
}

export function DayTaskList({ rows, header, footer, levels, isFollowingEnd }: DayTaskListProps): ReactNode {
  const store = useAppStore();
  const selectedDate = useAppState((state) => state.selectedDate);
  const listRef = useRef<FlatList<DayRow>>(null);
  const dragValues = useRef<DragValues>(null);
  const contentHeight = useRef(0);
  const scrollOffset = useRef(0);
  const [isScrolled, setIsScrolled] = useState(false);
  // The list needs the dropped order at once, or it flashes. It is held until the commit settles.
  const [droppedRows, setDroppedRows] = useState<DayRow[] | null>(null);

  useEffect(() => {
    if (scrollOffset.current > 0) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [selectedDate]);

  useEffect(() => {
    if (isFollowingEnd) listRef.current?.scrollToOffset({ offset: contentHeight.current });
  }, [isFollowingEnd]);

  // A long list grows in several steps as it renders its remaining rows.
  function handleContentSizeChange(_width: number, height: number): void {
    contentHeight.current = height;
    if (isFollowingEnd) listRef.current?.scrollToOffset({ offset: height });
  }

  function handleScroll(offset: number): void {
    scrollOffset.current = offset;
    setIsScrolled(offset > COMPACT_METER_SCROLL_OFFSET);
  }

  // The list's pan also records a swipe that drags nothing, which would offset this drag and keep it from ending.
  function handleDragBegin(): void {
    dragValues.current?.touchTranslate.set(0);
  }

  function handleDragEnd({ data, from, to }: DragEndParams<DayRow>): void {
    const task = data[to]?.task;
    if (!task || from === to) {
      // The list resets this only when the order changes; a stale index makes the next drag jump.
      dragValues.current?.activeIndexAnim.set(-1);
      return;
    }
    store.services.haptics.playDrop();
    setDroppedRows(data);
    void reorderTask(store, task, data[to + 1]?.task.id ?? null).then(() => setDroppedRows(null));
  }

  return (
    <View style={layout.fill}>
      <DraggableFlatList
        ref={listRef}
        data={droppedRows ?? rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        animationConfig={DROP_ANIMATION}
        onAnimValInit={(values) => (dragValues.current = values)}
        onDragBegin={handleDragBegin}
        onDragEnd={handleDragEnd}
        onScrollOffsetChange={handleScroll}
        onContentSizeChange={handleContentSizeChange}
        initialNumToRender={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        containerStyle={layout.fill}
        style={layout.fill}
        contentContainerStyle={[layout.column, layout.scrollContent]}
      />
      {isScrolled && <CompactMeter {...levels} />}
    </View>
  );
}
