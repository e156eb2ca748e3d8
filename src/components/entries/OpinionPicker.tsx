import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import type { FamilyOpinion, ListEntry } from '../../domain/list/types';
import { useServices } from '../../store/ServicesContext';
import { useTranslation } from '../../store/TranslationContext';
import { AppText } from '../common/AppText';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextButton } from '../common/TextButton';
import { useRunAction } from '../feedback/useRunAction';
import { Column, Row } from '../layout/Flex';
import { OPINION_ICONS, STATED_OPINIONS } from './opinionAppearance';

export const OpinionPicker = memo(function OpinionPicker({
  entry,
}: {
  entry: ListEntry;
}): ReactNode {
  const { listService } = useServices();
  const { list } = useTranslation().strings;
  const runAction = useRunAction();

  function setOpinion(familyOpinion: FamilyOpinion): void {
    runAction(() => listService.annotateEntry(entry.id, { familyOpinion }));
  }

  return (
    <Column gap="none">
      <Row wrap spaceBetween style={styles.header}>
        <AppText variant="captionStrong">{list.familyOpinion}</AppText>
        {entry.familyOpinion !== 'none' && (
          <TextButton label={list.clearOpinion} onPress={() => setOpinion('none')} />
        )}
      </Row>
      <SegmentedControl
        label={list.familyOpinion}
        values={STATED_OPINIONS}
        valueLabels={list.opinions}
        valueIcons={OPINION_ICONS}
        selectedValue={entry.familyOpinion}
        onSelect={setOpinion}
      />
    </Column>
  );
});

const styles = StyleSheet.create({
  // Reserves the height of the clear button, so that the control does not move when it appears.
  header: {
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    marginTop: -SPACING.md,
    marginBottom: -SPACING.xs,
  },
});
