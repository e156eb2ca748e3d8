import { useState, type ReactNode } from 'react';
import { MAX_NOTE_LENGTHS, type NoteKind } from '../../domain/list/types';
import { useTranslation } from '../../store/TranslationContext';
import { countCharacters } from '../../utils/text';
import { TextField } from '../forms/TextField';

/** The character counter appears from this share of the limit. */
const COUNTER_THRESHOLD = 0.8;

interface NoteFieldProps {
  kind: NoteKind;
  text: string;
  onChange(kind: NoteKind, text: string): void;
  testID?: string;
}

/** Refuses an edit past the limit with a message. `maxLength` would truncate a paste silently. */
export function NoteField({ kind, text, onChange, testID }: NoteFieldProps): ReactNode {
  const { strings, formatInteger } = useTranslation();
  const [excessCount, setExcessCount] = useState(0);
  const maxLength = MAX_NOTE_LENGTHS[kind];
  const length = countCharacters(text);

  function changeText(nextText: string): void {
    const nextExcessCount = Math.max(countCharacters(nextText) - maxLength, 0);
    setExcessCount(nextExcessCount);
    if (nextExcessCount === 0) {
      onChange(kind, nextText);
    }
  }

  return (
    <TextField
      multiline
      label={strings.list.noteKinds[kind]}
      placeholder={strings.list.notePlaceholders[kind]}
      value={text}
      onChangeText={changeText}
      hint={
        length >= maxLength * COUNTER_THRESHOLD
          ? `${formatInteger(length)} / ${formatInteger(maxLength)}`
          : undefined
      }
      error={
        excessCount > 0
          ? strings.list.noteTooLong(formatInteger(excessCount), formatInteger(maxLength))
          : null
      }
      testID={testID}
    />
  );
}
