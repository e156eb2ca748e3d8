import type { SortDirection } from '../../domain/dataset/types';
import type { SortKey } from '../../domain/search/filters';
import type { Strings } from '../../i18n/tr';

export function getSortKeyLabel(key: SortKey, strings: Strings): string {
  return key === 'name' ? strings.search.sortByName : strings.schoolFacts.metrics[key];
}

export function getDirectionLabels(key: SortKey, strings: Strings): Record<SortDirection, string> {
  return key === 'name' ? strings.search.nameDirections : strings.search.figureDirections;
}
