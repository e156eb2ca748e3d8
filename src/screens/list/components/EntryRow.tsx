import isEqual from 'lodash-es/isEqual';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { NumberBadge } from '../../../components/common/NumberBadge';
import { RowPressable } from '../../../components/common/RowPressable';
import { SwipeToDelete } from '../../../components/common/SwipeToDelete';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { Column } from '../../../components/layout/Flex';
import { SPACING } from '../../../constants/layout';
import type { Choice } from '../../../domain/list/choices';
import { useTranslation } from '../../../store/TranslationContext';
import type { ListActions } from '../hooks/useListActions';
import { DragHandle } from './DragHandle';
import { EntrySummary } from './EntrySummary';
import { OpinionIcon } from './OpinionIcon';

interface EntryRowProps {
  choice: Choice;
  entryCount: number;
  isDragging: boolean;
  actions: ListActions;
  onOpen(entryId: string): void;
  /** Undefined hides the drag handle. */
  onStartDrag: (() => void) | undefined;
}

function EntryCard({
  choice,
  entryCount,
  isDragging,
  actions,
  onOpen,
  onStartDrag,
}: EntryRowProps): ReactNode {
  const { strings } = useTranslation();
  const isLargeText = useIsLargeText();
  const { entry } = choice;
  return (
    <Column style={styles.row}>
      <SwipeToDelete onDelete={() => actions.removeEntry(entry)} isEnabled={!isDragging}>
        {isSwiping => (
          <Card
            testID={`entry-${entry.schoolId}`}
            padding="none"
            gap="none"
            isHighlighted={isDragging}
            style={styles.card}
          >
            <RowPressable
              disabled={isSwiping}
              onPress={() => onOpen(entry.id)}
              accessibilityActions={[{ name: 'remove', label: strings.list.remove }]}
              onAccessibilityAction={() => actions.removeEntry(entry)}
              style={[
                styles.content,
                !isLargeText && styles.sideBySide,
                onStartDrag && styles.besideHandle,
              ]}
            >
              <Column gap="md" style={[styles.badges, isLargeText && styles.sideBySide]}>
                <NumberBadge value={entry.position} />
                {entry.familyOpinion !== 'none' && <OpinionIcon opinion={entry.familyOpinion} />}
              </Column>
              <Column gap="xs" fill={!isLargeText}>
                <EntrySummary choice={choice} />
              </Column>
            </RowPressable>
            {onStartDrag && (
              <DragHandle
                choice={choice}
                entryCount={entryCount}
                actions={actions}
                onStartDrag={onStartDrag}
              />
            )}
          </Card>
        )}
      </SwipeToDelete>
    </Column>
  );
}

/** Compares by value, because every write creates new Choice objects for all rows. */
export const EntryRow = memo(EntryCard, isEqual);

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.md },
  card: { flexDirection: 'row' },
  content: { flex: 1, gap: SPACING.md, padding: SPACING.md },
  badges: { alignItems: 'center' },
  sideBySide: { flexDirection: 'row' },
  besideHandle: { paddingRight: 0 },
});
