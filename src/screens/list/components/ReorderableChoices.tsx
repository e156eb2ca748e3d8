import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItem,
} from 'react-native-draggable-flatlist';
import { useScrollContentStyle } from '../../../components/layout/useScrollContentStyle';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/layout';
import type { Choice } from '../../../domain/list/choices';
import { MAX_ENTRY_COUNT } from '../../../domain/list/types';
import type { ListActions } from '../hooks/useListActions';
import { EntryRow } from './EntryRow';

const DRAG_ACTIVATION_DISTANCE = 10;
/** A pan elsewhere would leave a stale translation in the library, which the next drag inherits. */
const HANDLE_COLUMN = { right: 0, width: SPACING.gutter + MIN_TOUCH_SIZE + SPACING.xs };
const DROP_SPRING = { mass: 0.2, damping: 20, stiffness: 500, energyThreshold: 1e-4 };

interface ReorderableChoicesProps {
  choices: Choice[];
  /** Must be false unless `choices` is the whole list, because indexes stand for positions. */
  canReorder: boolean;
  actions: ListActions;
  onOpenEntry(entryId: string): void;
  header: ReactElement;
  emptyState: ReactElement;
}

export function ReorderableChoices({
  choices,
  canReorder,
  actions,
  onOpenEntry,
  header,
  emptyState,
}: ReorderableChoicesProps): ReactNode {
  const contentStyle = useScrollContentStyle();
  // Shown from the drop until the write settles, so that the row does not jump back meanwhile.
  const [droppedOrder, setDroppedOrder] = useState<Choice[] | null>(null);

  async function storeDrop({ data, from, to }: DragEndParams<Choice>): Promise<void> {
    const movedChoice = data[to];
    if (movedChoice && from !== to) {
      setDroppedOrder(data);
      await actions.moveEntry(movedChoice.entry, to - from);
      setDroppedOrder(null);
    }
  }

  const renderChoice = useCallback<RenderItem<Choice>>(
    ({ item, drag, isActive }) => (
      <EntryRow
        choice={item}
        entryCount={choices.length}
        isDragging={isActive}
        actions={actions}
        onOpen={onOpenEntry}
        onStartDrag={canReorder ? drag : undefined}
      />
    ),
    [actions, canReorder, choices.length, onOpenEntry],
  );

  const list = (
    <DraggableFlatList
      data={droppedOrder ?? choices}
      keyExtractor={choice => choice.entry.id}
      renderItem={renderChoice}
      onDragEnd={storeDrop}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      dragHitSlop={HANDLE_COLUMN}
      animationConfig={DROP_SPRING}
      initialNumToRender={MAX_ENTRY_COUNT}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      containerStyle={styles.container}
      contentContainerStyle={contentStyle}
    />
  );
  // On the web the library measures rows without its own scroll offset, so a parent has to scroll.
  return Platform.OS === 'web' ? <ScrollView>{list}</ScrollView> : list;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
