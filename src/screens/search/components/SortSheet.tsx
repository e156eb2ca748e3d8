import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OptionRow } from '../../../components/common/OptionRow';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Sheet } from '../../../components/modals/Sheet';
import { SheetLayout } from '../../../components/modals/SheetLayout';
import {
  DEFAULT_SORT_DIRECTIONS,
  SORT_DIRECTIONS,
  SORT_KEYS,
} from '../../../domain/search/filters';
import { useTranslation } from '../../../store/TranslationContext';
import type { SchoolSearch } from '../hooks/useSchoolSearch';
import { getDirectionLabels, getSortKeyLabel } from '../sortLabels';
import { ShowResultsButton } from './ShowResultsButton';

export function SortSheet({
  search,
  onClose,
}: {
  search: SchoolSearch;
  onClose(): void;
}): ReactNode {
  const { strings } = useTranslation();
  const { sort, setSort } = search;
  return (
    <Sheet title={strings.search.sortTitle} onClose={onClose}>
      <SheetLayout footer={<ShowResultsButton search={search} />}>
        <View role="radiogroup" aria-label={strings.search.sortTitle}>
          {SORT_KEYS.map(key => (
            <OptionRow
              key={key}
              role="radio"
              label={getSortKeyLabel(key, strings)}
              isChecked={key === sort.key}
              onPress={() => setSort({ key, direction: DEFAULT_SORT_DIRECTIONS[key] })}
            />
          ))}
        </View>
        <SegmentedControl
          label={strings.search.directionLabel}
          values={SORT_DIRECTIONS}
          valueLabels={getDirectionLabels(sort.key, strings)}
          selectedValue={sort.direction}
          onSelect={direction => setSort({ ...sort, direction })}
        />
      </SheetLayout>
    </Sheet>
  );
}
