import { useState } from 'react';
import { parseName } from '../../domain/input/name';
import { useTranslation } from '../../store/TranslationContext';

interface NameField {
  /** The normalized name, or null while the text is invalid. */
  name: string | null;
  fieldProps: { value: string; error: string | null; onChangeText(text: string): void };
}

/** State for a TextField that holds a label or a tag name. It shows `defaultText` until edited. */
export function useNameField(defaultText: string, maxLength: number): NameField {
  const { strings } = useTranslation();
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? defaultText;
  const { value, error } = parseName(text, maxLength);
  const message = error && editedText !== null ? strings.errors.name[error](maxLength) : null;
  return { name: value, fieldProps: { value: text, error: message, onChangeText: setEditedText } };
}
