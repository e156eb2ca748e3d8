import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { Hint } from '../../../components/common/Hint';
import { SinglePickerSheet } from '../../../components/modals/SinglePickerSheet';
import { SPACING } from '../../../constants/layout';
import { FAMILY_OPINIONS } from '../../../domain/list/types';
import { useTranslation } from '../../../store/TranslationContext';
import type { ChoiceFilterState } from '../hooks/useChoiceFilter';

export function ListFilterBar({ filter }: { filter: ChoiceFilterState }): ReactNode {
  const { common, list } = useTranslation().strings;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { familyOpinion, tagId } = filter;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="radio"
          label={common.all}
          isSelected={!filter.isFiltered}
          onPress={filter.clearFilter}
        />
        <Chip
          label={
            familyOpinion
              ? `${list.familyFilter}: ${list.opinions[familyOpinion]}`
              : list.familyFilter
          }
          isSelected={familyOpinion !== null}
          opensPicker
          onPress={() => setIsPickerOpen(true)}
        />
        {filter.usedTags.map(tag => (
          <Chip
            key={tag.id}
            role="radio"
            label={tag.name}
            dotColor={tag.color}
            isSelected={tag.id === tagId}
            onPress={() => filter.setTagId(tag.id === tagId ? null : tag.id)}
          />
        ))}
      </ScrollView>
      {filter.isFiltered && filter.visibleChoices.length > 0 && <Hint>{list.filteredHint}</Hint>}
      {isPickerOpen && (
        <SinglePickerSheet
          title={list.familyOpinion}
          values={[null, ...FAMILY_OPINIONS]}
          selectedValue={familyOpinion}
          getLabel={opinion => (opinion ? list.opinions[opinion] : common.all)}
          onSelect={filter.setFamilyOpinion}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -SPACING.gutter },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
