import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/common/EmptyState';
import { useTranslation } from '../../../store/TranslationContext';
import { useStoredValue } from '../../../store/useStoredValue';
import type { StackNavigation } from '../../../types/navigation';

interface EmptyListProps {
  /** True when the filter hides every choice. */
  hasChoices: boolean;
  onClearFilter(): void;
}

export function EmptyList({ hasChoices, onClearFilter }: EmptyListProps): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const { list } = useTranslation().strings;
  const isUnreadable = useStoredValue('problems').listEntries !== undefined;
  if (isUnreadable) {
    return null;
  }
  return hasChoices ? (
    <EmptyState
      illustration="tag"
      title={list.noMatches}
      action={{ label: list.showAll, onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      illustration="list"
      title={list.empty}
      hint={list.emptyHint}
      action={{
        label: list.findSchools,
        onPress: () => navigation.navigate('tabs', { screen: 'search' }),
      }}
    />
  );
}
