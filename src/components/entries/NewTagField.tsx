import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { MAX_TAG_NAME_LENGTH } from '../../domain/list/types';
import { useServices } from '../../store/ServicesContext';
import { useTranslation } from '../../store/TranslationContext';
import { Button } from '../common/Button';
import { useRunAction } from '../feedback/useRunAction';
import { TextField } from '../forms/TextField';
import { useNameField } from '../forms/useNameField';

/** Creates a tag and links it to the entry. An existing name links the existing tag. */
export function NewTagField({
  entryId,
  onLinked,
}: {
  entryId: string;
  onLinked(): void;
}): ReactNode {
  const { tagService } = useServices();
  const { tags } = useTranslation().strings;
  const runAction = useRunAction();
  const { name, fieldProps } = useNameField('', MAX_TAG_NAME_LENGTH);

  const isLinkedRef = useRef(false);

  async function linkTag(): Promise<void> {
    if (name === null || isLinkedRef.current) {
      return;
    }
    isLinkedRef.current = await runAction(() => tagService.linkTagByName(entryId, name));
    if (isLinkedRef.current) {
      onLinked();
    }
  }

  // Like a note, a typed name is saved when the editor closes.
  const linkPendingTag = useEffectEvent(linkTag);
  useEffect(() => {
    return () => {
      linkPendingTag();
    };
  }, []);

  return (
    <TextField
      {...fieldProps}
      label={tags.name}
      autoFocus
      autoCapitalize="none"
      onSubmitEditing={linkTag}
      action={<Button label={tags.add} disabled={name === null} onPress={linkTag} />}
    />
  );
}
