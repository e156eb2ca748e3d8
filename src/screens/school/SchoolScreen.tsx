import { useDeferredValue, type ReactNode } from 'react';
import { StaggeredEntrance } from '../../components/animations/StaggeredEntrance';
import { Card } from '../../components/common/Card';
import { EntryEditor } from '../../components/entries/EntryEditor';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { CompareBar } from '../../components/schools/CompareBar';
import { findChoiceBySchoolId } from '../../domain/list/choices';
import { useChoices } from '../../store/ChoicesContext';
import { useServices } from '../../store/ServicesContext';
import { useTranslation } from '../../store/TranslationContext';
import type { StackScreenProps } from '../../types/navigation';
import { SchoolFactsCard } from './components/SchoolFactsCard';
import { SchoolFooter } from './components/SchoolFooter';
import { SchoolHero } from './components/SchoolHero';
import { SchoolHistory } from './components/SchoolHistory';
import { SiblingProgrammes } from './components/SiblingProgrammes';
import { YearComparisonCard } from './components/YearComparisonCard';

export function SchoolScreen({ route }: StackScreenProps<'school'>): ReactNode {
  const { catalog } = useServices();
  const { strings } = useTranslation();
  const { schoolId } = route.params;
  const choice = findChoiceBySchoolId(useChoices(), schoolId);
  // The cards below the year table are out of view at first, so they render after it.
  const isFirstRender = useDeferredValue(false, true);
  const stats = catalog.getYearStats(schoolId);
  const school = catalog.findSchool(schoolId);
  if (!school) {
    throw new Error(`School not found: schoolId=${schoolId}`);
  }

  return (
    <Screen
      floatingBars={<CompareBar />}
      footer={<SchoolFooter school={school} isListed={choice !== undefined} />}
    >
      <StackHeader title={strings.school.title} />
      <ScreenScrollView>
        <StaggeredEntrance index={0}>
          <SchoolHero school={school} />
        </StaggeredEntrance>
        <StaggeredEntrance index={1}>
          <SchoolHistory school={school} />
        </StaggeredEntrance>
        {!isFirstRender && (
          <StaggeredEntrance index={2}>
            {school.admission === 'central_exam' && stats.length > 1 && (
              <YearComparisonCard stats={stats} />
            )}
            {choice && (
              <Card title={strings.school.notesTitle(choice.entry.position)}>
                <EntryEditor choice={choice} />
              </Card>
            )}
            <SchoolFactsCard school={school} />
            <SiblingProgrammes school={school} />
          </StaggeredEntrance>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
