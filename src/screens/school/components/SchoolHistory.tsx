import { memo, type ReactNode } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { HistoryChartCard } from '../../../components/schools/HistoryChartCard';
import type { School } from '../../../domain/dataset/types';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';
import { YearTableCard } from './YearTableCard';

/** The figures by year, or for a school without cut-offs, an account of how it admits. */
export const SchoolHistory = memo(function SchoolHistory({
  school,
}: {
  school: School;
}): ReactNode {
  const { catalog } = useServices();
  const { strings } = useTranslation();
  const stats = catalog.getYearStats(school.id);

  if (school.admission !== 'central_exam') {
    return (
      <>
        <Card title={strings.school.admissionTitle} gap="sm">
          <AppText>{strings.school.admissionAccounts[school.admission]}</AppText>
        </Card>
        {stats.some(stat => stat.year !== catalog.meta.latestYear) && (
          <YearTableCard school={school} stats={stats} />
        )}
      </>
    );
  }
  return (
    stats.length > 0 && (
      <>
        <HistoryChartCard schools={[school]} />
        <YearTableCard school={school} stats={stats} />
      </>
    )
  );
});
