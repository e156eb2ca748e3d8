import type { ReactNode } from 'react';
import type { Choice } from '../../domain/list/choices';
import { useTranslation } from '../../store/TranslationContext';
import { TextButton } from '../common/TextButton';
import { Notice } from '../feedback/Notice';
import { Column, Row } from '../layout/Flex';
import { NoteField } from './NoteField';
import { OpinionPicker } from './OpinionPicker';
import { TagPicker } from './TagPicker';
import { useEntryNotes } from './useEntryNotes';

/** Edits the notes, family opinion and tags of a list entry. Every change is saved automatically. */
export function EntryEditor({ choice }: { choice: Choice }): ReactNode {
  const { strings } = useTranslation();
  const { notes, hasUnsavedNotes, setNote, saveNotes } = useEntryNotes(choice.entry);
  return (
    <Column gap="lg">
      <NoteField kind="note" text={notes.note} onChange={setNote} testID="entry-note" />
      {hasUnsavedNotes && (
        <Notice tone="negative" message={strings.list.notesUnsaved}>
          <Row>
            <TextButton label={strings.common.retry} color="negative" onPress={saveNotes} />
          </Row>
        </Notice>
      )}
      <OpinionPicker entry={choice.entry} />
      <NoteField kind="familyNote" text={notes.familyNote} onChange={setNote} />
      <TagPicker choice={choice} />
    </Column>
  );
}
