import type { ReactNode } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Pill, type PillProps } from '../../../components/common/Pill';
import { Row } from '../../../components/layout/Flex';
import { SchoolName } from './SchoolName';
import { getStatusPill } from '../../../components/schools/statusPills';
import type { Choice } from '../../../domain/list/choices';
import { joinDetails } from '../../../i18n/descriptions';
import { usePlan } from '../../../store/PlanContext';
import { useTranslation } from '../../../store/TranslationContext';

export function EntrySummary({ choice }: { choice: Choice }): ReactNode {
  const { strings, formatMetric } = useTranslation();
  const planningScore = usePlan()?.score ?? null;
  const { entry, school, identity, tags } = choice;
  const notePreview = entry.note.trim() || entry.familyNote.trim();
  const statusPill: PillProps | null = school
    ? getStatusPill(school, planningScore, strings)
    : { tone: 'caution', icon: 'alert-outline', label: strings.schoolFacts.noLongerListed };

  return (
    <>
      <SchoolName school={identity} />
      {school?.admission === 'central_exam' && (
        <AppText variant="captionStrong" tabular>
          {joinDetails([
            formatMetric('baseScore', school.baseScore),
            formatMetric('percentile', school.percentile),
          ])}
        </AppText>
      )}
      {(statusPill || tags.length > 0) && (
        <Row wrap gap="xs">
          {statusPill && <Pill {...statusPill} />}
          {tags.map(tag => (
            <Pill key={tag.id} tone="neutral" dotColor={tag.color} label={tag.name} />
          ))}
        </Row>
      )}
      {notePreview !== '' && (
        <Row gap="xs">
          <Icon name="note-text-outline" size="small" />
          <AppText variant="caption" color="muted" numberOfLines={1} fill>
            {notePreview}
          </AppText>
        </Row>
      )}
    </>
  );
}
