import { memo, useState, type ReactNode } from 'react';
import type { Choice } from '../../domain/list/choices';
import { useServices } from '../../store/ServicesContext';
import { useTranslation } from '../../store/TranslationContext';
import { useStoredValue } from '../../store/useStoredValue';
import { Chip } from '../common/Chip';
import { useRunAction } from '../feedback/useRunAction';
import { LabeledGroup } from '../forms/LabeledGroup';
import { Row } from '../layout/Flex';
import { NewTagField } from './NewTagField';

export const TagPicker = memo(function TagPicker({ choice }: { choice: Choice }): ReactNode {
  const { tagService } = useServices();
  const { strings } = useTranslation();
  const tags = useStoredValue('tags');
  const runAction = useRunAction();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <LabeledGroup label={strings.tags.title}>
        <Row wrap>
          {tags.map(tag => (
            <Chip
              key={tag.id}
              role="checkbox"
              label={tag.name}
              dotColor={tag.color}
              isSelected={choice.tags.some(({ id }) => id === tag.id)}
              onPress={() => runAction(() => tagService.toggleEntryTag(choice.entry.id, tag.id))}
            />
          ))}
          {!isCreating && (
            <Chip icon="plus" label={strings.tags.newTag} onPress={() => setIsCreating(true)} />
          )}
        </Row>
      </LabeledGroup>
      {isCreating && (
        <NewTagField entryId={choice.entry.id} onLinked={() => setIsCreating(false)} />
      )}
    </>
  );
});
