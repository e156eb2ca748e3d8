import findLast from 'lodash-es/findLast';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { FactRow } from '../../../components/common/FactRow';
import { Hint } from '../../../components/common/Hint';
import type { School } from '../../../domain/dataset/types';
import { getSchoolFacts, type SchoolFact } from '../../../i18n/descriptions';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';

const FACTS_IN_HERO: SchoolFact[] = ['city', 'district'];
/** For these, a missing value means "does not apply" rather than "unknown". */
const OPTIONAL_FACTS: SchoolFact[] = ['field', 'track'];

export function SchoolFactsCard({ school }: { school: School }): ReactNode {
  const { catalog } = useServices();
  const { strings } = useTranslation();
  const codeStat = findLast(catalog.getYearStats(school.id), stat => stat.preferenceCode !== null);
  const facts = getSchoolFacts(school, strings).filter(
    ({ fact, value }) =>
      !FACTS_IN_HERO.includes(fact) && (value !== null || !OPTIONAL_FACTS.includes(fact)),
  );
  return (
    <Card title={strings.school.factsTitle}>
      <View>
        {facts.map(({ fact, value }) => (
          <FactRow
            key={fact}
            label={strings.schoolFacts.labels[fact]}
            value={value ?? strings.common.unknown}
          />
        ))}
        {codeStat?.preferenceCode && (
          <>
            <FactRow
              label={strings.schoolFacts.preferenceCode(codeStat.year)}
              value={codeStat.preferenceCode}
            />
            <Hint>{strings.school.codeHint}</Hint>
          </>
        )}
      </View>
    </Card>
  );
}
