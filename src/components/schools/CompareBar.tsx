import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { MIN_COMPARISON_SIZE } from '../../domain/comparison';
import { useServices } from '../../store/ServicesContext';
import { useTranslation } from '../../store/TranslationContext';
import { useComparedSchoolIds } from '../../store/useComparedSchoolIds';
import type { StackNavigation } from '../../types/navigation';
import { IconButton } from '../common/IconButton';
import { TextButton } from '../common/TextButton';
import { FloatingBar } from '../feedback/FloatingBar';
import { Row } from '../layout/Flex';

export function CompareBar(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const isFocused = useIsFocused();
  const { comparisonStore } = useServices();
  const { compare } = useTranslation().strings;
  const schoolCount = useComparedSchoolIds().length;
  if (schoolCount === 0 || !isFocused) {
    return null;
  }
  const canCompare = schoolCount >= MIN_COMPARISON_SIZE;
  return (
    <FloatingBar
      icon="compare-horizontal"
      message={canCompare ? compare.selectedCount(schoolCount) : compare.pickAnother}
    >
      <Row gap="none" style={styles.actions}>
        {canCompare && (
          <TextButton
            label={compare.title}
            color="floatingAction"
            testID="open-compare"
            onPress={() => navigation.navigate('compare', undefined, { pop: true })}
          />
        )}
        <IconButton
          icon="close"
          color="onFloating"
          label={compare.clearSelection}
          onPress={() => comparisonStore.clearSelection()}
        />
      </Row>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  actions: { marginRight: -SPACING.md },
});
