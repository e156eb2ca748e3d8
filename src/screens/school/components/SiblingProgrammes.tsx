import type { ReactNode } from 'react';
import { LinkCard } from '../../../components/common/LinkCard';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { useSchoolActions } from '../../../components/schools/useSchoolActions';
import type { School } from '../../../domain/dataset/types';
import {
  describeLatestFigures,
  getProgrammeDetails,
  joinDetails,
} from '../../../i18n/descriptions';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';

export function SiblingProgrammes({ school }: { school: School }): ReactNode {
  const { catalog } = useServices();
  const translation = useTranslation();
  const { strings } = translation;
  const { openSchool } = useSchoolActions();
  const siblings = catalog.getSiblingProgrammes(school);
  if (siblings.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={strings.school.otherProgrammes} />
      {siblings.map(sibling => (
        <LinkCard
          key={sibling.id}
          icon="school-outline"
          title={joinDetails(getProgrammeDetails(sibling, strings)) || sibling.name}
          subtitle={joinDetails([
            strings.schoolFacts.admissions[sibling.admission],
            describeLatestFigures(sibling, translation),
          ])}
          onPress={() => openSchool(sibling)}
        />
      ))}
    </>
  );
}
