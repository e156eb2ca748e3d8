import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TintedIconButton } from '../../../components/common/IconButton';
import { LinkCard } from '../../../components/common/LinkCard';
import { Notice } from '../../../components/feedback/Notice';
import { StorageProblemNotice } from '../../../components/feedback/StorageProblemNotice';
import { Column } from '../../../components/layout/Flex';
import { PageHeader } from '../../../components/layout/PageHeader';
import { SPACING } from '../../../constants/layout';
import { filterByAdmission, type Choice } from '../../../domain/list/choices';
import { checkList } from '../../../domain/list/listCheck';
import { SUBMISSION_RULES } from '../../../domain/list/submissionRules';
import { usePlan } from '../../../store/PlanContext';
import { useTranslation } from '../../../store/TranslationContext';
import type { StackNavigation } from '../../../types/navigation';
import type { ChoiceFilterState } from '../hooks/useChoiceFilter';
import { ListFilterBar } from './ListFilterBar';
import { ShareSheet } from './ShareSheet';

export function ListHeader({
  choices,
  filter,
}: {
  choices: Choice[];
  filter: ChoiceFilterState;
}): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const { list, listCheck, share } = useTranslation().strings;
  const [isShareOpen, setIsShareOpen] = useState(false);
  const plan = usePlan();
  const findingCount = checkList(choices, plan?.score ?? null).length;
  const noFindingsLabel = plan ? listCheck.noFindings : listCheck.incomplete;
  const examCount = filterByAdmission(choices, 'central_exam').length;
  const localCount = filterByAdmission(choices, 'local').length;
  const excessCount = examCount - SUBMISSION_RULES.maxExamChoices;
  const hasChoices = choices.length > 0;

  return (
    <Column gap="md" style={styles.header}>
      <PageHeader
        title={list.title}
        subtitle={hasChoices ? list.summary(choices.length, examCount, localCount) : undefined}
        actions={
          hasChoices && (
            <TintedIconButton
              icon="share-variant"
              label={share.title}
              onPress={() => setIsShareOpen(true)}
            />
          )
        }
      />
      <StorageProblemNotice />
      {examCount > SUBMISSION_RULES.originalMaxExamChoices && (
        <Notice
          tone="caution"
          message={excessCount > 0 ? list.overLimitBanner(excessCount) : list.originalLimitBanner}
        />
      )}
      {hasChoices && (
        <>
          <LinkCard
            icon="clipboard-check-outline"
            title={listCheck.title}
            subtitle={findingCount > 0 ? listCheck.findingCount(findingCount) : noFindingsLabel}
            onPress={() => navigation.navigate('listCheck')}
          />
          <ListFilterBar filter={filter} />
        </>
      )}
      {isShareOpen && <ShareSheet choices={choices} onClose={() => setIsShareOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
