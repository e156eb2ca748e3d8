import type { ReactNode } from 'react';
import { Button } from '../../../components/common/Button';
import { Hint } from '../../../components/common/Hint';
import { IconButton, TintedIconButton } from '../../../components/common/IconButton';
import { TextButton } from '../../../components/common/TextButton';
import { EntryEditor } from '../../../components/entries/EntryEditor';
import { Notice } from '../../../components/feedback/Notice';
import { Column, Row } from '../../../components/layout/Flex';
import { useSheet } from '../../../components/modals/SheetContext';
import { SheetLayout } from '../../../components/modals/SheetLayout';
import { useSheetSubmit } from '../../../components/modals/useSheetSubmit';
import { useSchoolActions } from '../../../components/schools/useSchoolActions';
import type { Choice } from '../../../domain/list/choices';
import { describeSchool, joinDetails } from '../../../i18n/descriptions';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';
import type { ListActions } from '../hooks/useListActions';

interface EntryFormProps {
  choice: Choice;
  entryCount: number;
  actions: ListActions;
}

export function EntryForm({ choice, entryCount, actions }: EntryFormProps): ReactNode {
  const { noteDraftStore } = useServices();
  const { strings } = useTranslation();
  const { openSchool } = useSchoolActions();
  const { closeSheet, closeSheetThen } = useSheet();
  const submitSheet = useSheetSubmit();
  const { list } = strings;
  const { entry, school } = choice;

  const footer = (
    <Row wrap>
      <TintedIconButton
        icon="arrow-up"
        label={list.moveUp}
        disabled={entry.position === 1}
        onPress={() => actions.moveEntry(entry, -1)}
      />
      <TintedIconButton
        icon="arrow-down"
        label={list.moveDown}
        disabled={entry.position === entryCount}
        onPress={() => actions.moveEntry(entry, 1)}
      />
      <IconButton
        icon="trash-can-outline"
        color="negative"
        background="negativeTint"
        label={list.remove}
        onPress={() => closeSheetThen(() => actions.removeEntry(entry))}
      />
      <Column grow>
        <Button
          label={strings.common.done}
          onPress={() => submitSheet(() => noteDraftStore.saveDrafts())}
        />
      </Column>
    </Row>
  );

  return (
    <SheetLayout footer={footer}>
      <Column gap={school ? 'none' : 'md'}>
        <Hint>
          {joinDetails([list.choice(entry.position), describeSchool(choice.identity, strings)])}
        </Hint>
        {school ? (
          <Row>
            <TextButton
              label={list.openSchool}
              trailingIcon="chevron-right"
              onPress={() => {
                closeSheet();
                openSchool(school);
              }}
            />
          </Row>
        ) : (
          <Notice tone="caution" message={strings.schoolFacts.noLongerListed} />
        )}
        <EntryEditor choice={choice} />
      </Column>
    </SheetLayout>
  );
}
