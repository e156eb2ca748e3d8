import type { ReactNode } from 'react';
import { Platform, StyleSheet, type AccessibilityActionEvent, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { RowPressable } from '../../../components/common/RowPressable';
import { MIN_TOUCH_SIZE } from '../../../constants/layout';
import type { Choice } from '../../../domain/list/choices';
import { getFullSchoolName } from '../../../i18n/descriptions';
import { useTranslation } from '../../../store/TranslationContext';
import type { ListActions } from '../hooks/useListActions';

interface DragHandleProps {
  choice: Choice;
  entryCount: number;
  actions: ListActions;
  onStartDrag(): void;
}

export function DragHandle({
  choice: { entry, identity },
  entryCount,
  actions,
  onStartDrag,
}: DragHandleProps): ReactNode {
  const { strings } = useTranslation();
  const { list } = strings;
  const moves = [
    { name: 'moveUp', label: list.moveUp, offset: -1 },
    { name: 'moveDown', label: list.moveDown, offset: 1 },
  ].filter(({ offset }) => entry.position + offset >= 1 && entry.position + offset <= entryCount);

  function performMove(event: AccessibilityActionEvent): void {
    const move = moves.find(({ name }) => name === event.nativeEvent.actionName);
    if (move) {
      actions.moveEntry(entry, move.offset);
    }
  }

  return (
    <RowPressable
      aria-label={list.reorder(getFullSchoolName(identity, strings))}
      accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={performMove}
      onPressIn={onStartDrag}
      style={styles.handle}
    >
      <Icon name="drag-vertical" />
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    // Stops a browser from treating the drag as a scroll.
    ...(Platform.OS === 'web' && ({ touchAction: 'none' } as ViewStyle)),
  },
});
