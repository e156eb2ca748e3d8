import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { createTextIndex } from '../../domain/search/textIndex';
import { matchTexts } from '../../domain/search/textSearch';
import { useTranslation } from '../../store/TranslationContext';
import { Hint } from '../common/Hint';
import { OptionRow } from '../common/OptionRow';
import { SearchBox } from '../forms/SearchBox';
import { Column } from '../layout/Flex';
import { SheetLayout } from './SheetLayout';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  /** Shown below the label, and searched with it. */
  hint?: string;
}

interface SearchablePickerProps<Value> {
  /** Must keep its identity between renders. */
  options: PickerOption<Value>[];
  isSelected(value: Value): boolean;
  onToggle(value: Value): void;
  hint?: string;
  footer: ReactNode;
}

/** The content of a full-height sheet that picks several values from a long list. */
export function SearchablePicker<Value>({
  options,
  isSelected,
  onToggle,
  hint,
  footer,
}: SearchablePickerProps<Value>): ReactNode {
  const { strings } = useTranslation();
  const [query, setQuery] = useState('');
  const textIndex = useMemo(
    () => createTextIndex(options.map(({ label, hint = '' }) => `${label} ${hint}`)),
    [options],
  );
  const matchFlags = matchTexts(textIndex, query);

  return (
    <SheetLayout hasOwnScrolling footer={footer}>
      <Column style={styles.inset}>
        <SearchBox label={strings.common.searchOptions} value={query} onChangeText={setQuery} />
      </Column>
      <FlatList
        data={options.filter((_option, index) => matchFlags[index])}
        keyExtractor={option => `${option.label} ${option.hint}`}
        renderItem={({ item }) => (
          <OptionRow
            role="checkbox"
            label={item.label}
            hint={item.hint}
            isChecked={isSelected(item.value)}
            onPress={() => onToggle(item.value)}
          />
        )}
        ListHeaderComponent={<Hint>{hint}</Hint>}
        ListEmptyComponent={<Hint>{strings.common.noMatchingOptions}</Hint>}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        windowSize={3}
        contentContainerStyle={styles.inset}
      />
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
