import { useState, type ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { StorageProblemNotice } from '../../components/feedback/StorageProblemNotice';
import { StackPage } from '../../components/layout/StackPage';
import { Sheet } from '../../components/modals/Sheet';
import { useTranslation } from '../../store/TranslationContext';
import { useStoredValue } from '../../store/useStoredValue';
import { TagForm } from './components/TagForm';
import { TagRow } from './components/TagRow';

export function TagsScreen(): ReactNode {
  const strings = useTranslation().strings.tags;
  const tags = useStoredValue('tags');
  const [isCreating, setIsCreating] = useState(false);
  return (
    <StackPage
      title={strings.title}
      footer={<Button icon="plus" label={strings.newTag} onPress={() => setIsCreating(true)} />}
    >
      <StorageProblemNotice />
      {tags.length === 0 && (
        <EmptyState illustration="tag" title={strings.tagCount(0)} hint={strings.emptyHint} />
      )}
      {tags.map(tag => (
        <TagRow key={tag.id} tag={tag} />
      ))}
      {isCreating && (
        <Sheet title={strings.newTag} onClose={() => setIsCreating(false)}>
          <TagForm />
        </Sheet>
      )}
    </StackPage>
  );
}
