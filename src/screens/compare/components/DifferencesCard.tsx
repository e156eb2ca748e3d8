import groupBy from 'lodash-es/groupBy';
import uniq from 'lodash-es/uniq';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/feedback/Notice';
import type { School } from '../../../domain/dataset/types';
import { getSchoolFacts } from '../../../i18n/descriptions';
import { MISSING_VALUE } from '../../../i18n/formatters';
import { useTranslation } from '../../../store/TranslationContext';
import { ComparisonCard } from './ComparisonCard';

export function DifferencesCard({ schools }: { schools: School[] }): ReactNode {
  const { strings } = useTranslation();
  const factsByLabel = groupBy(
    schools.flatMap(school => getSchoolFacts(school, strings)),
    ({ fact }) => strings.schoolFacts.labels[fact],
  );
  const rows = Object.entries(factsByLabel)
    .map(([label, facts]) => ({ label, values: facts.map(({ value }) => value ?? MISSING_VALUE) }))
    .filter(({ values }) => uniq(values).length > 1);

  return rows.length > 0 ? (
    <ComparisonCard title={strings.compare.differencesTitle} schools={schools} rows={rows} />
  ) : (
    <Notice message={strings.compare.noDifferences} />
  );
}
