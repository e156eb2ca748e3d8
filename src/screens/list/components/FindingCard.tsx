import type { ReactNode } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import type { IconName } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { Row } from '../../../components/layout/Flex';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import type { Finding, FindingKind } from '../../../domain/list/listCheck';
import { useTranslation } from '../../../store/TranslationContext';
import { ChoiceLine } from './ChoiceLine';

const FINDING_ICONS: Record<FindingKind, IconName> = {
  noSafeChoice: 'shield-alert-outline',
  higherBelowSafe: 'swap-vertical',
  tooManyExamChoices: 'format-list-numbered',
  noLocalChoice: 'home-alert-outline',
  tooManyLocalChoices: 'home-group',
  tooManyLocalOfType: 'shape-outline',
  girlsAndBoysOnly: 'human-male-female',
  talentSchool: 'star-four-points-outline',
  familyAgainst: 'forum-outline',
  noLongerListed: 'alert-outline',
};

export function FindingCard({ finding }: { finding: Finding }): ReactNode {
  const isLargeText = useIsLargeText();
  const { title, advice } = useTranslation().strings.listCheck.findings[finding.kind];
  return (
    <Card testID={`finding-${finding.kind}`}>
      <Row gap="md">
        {!isLargeText && <IconTile icon={FINDING_ICONS[finding.kind]} tone="caution" />}
        <AppText variant="cardTitle" role="heading" fill>
          {title}
        </AppText>
      </Row>
      <AppText>{advice}</AppText>
      {finding.choices.map(choice => (
        <ChoiceLine key={choice.entry.id} choice={choice} />
      ))}
    </Card>
  );
}
