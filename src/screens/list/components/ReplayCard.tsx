import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Hint } from '../../../components/common/Hint';
import { TableRow } from '../../../components/common/TableRow';
import { Notice } from '../../../components/feedback/Notice';
import { Column } from '../../../components/layout/Flex';
import type { Choice } from '../../../domain/list/choices';
import { replayList, type YearReplay } from '../../../domain/list/replay';
import type { Rank } from '../../../domain/planning/rank';
import { describeRank, getFullSchoolName } from '../../../i18n/descriptions';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';
import { ChoiceLine } from './ChoiceLine';

function ReplayRow({ year, placement, exceedsChoiceLimit, skippedChoices }: YearReplay): ReactNode {
  const { strings } = useTranslation();
  const { listCheck } = strings;
  const skippedNames = skippedChoices.map(
    ({ entry, identity }) => `${entry.position}. ${getFullSchoolName(identity, strings)}`,
  );
  return (
    <TableRow testID={`replay-${year}`}>
      <Column fill>
        <AppText variant="cardTitle" tabular>
          {year}
        </AppText>
        {placement ? (
          <ChoiceLine choice={placement} />
        ) : (
          <AppText color="caution">{listCheck.noPlacement}</AppText>
        )}
        {exceedsChoiceLimit && <Notice tone="caution" message={listCheck.exceedsChoiceLimit} />}
        {skippedNames.length > 0 && (
          <AppText variant="small" color="muted">
            {[listCheck.skippedChoices, ...skippedNames].join('\n')}
          </AppText>
        )}
      </Column>
    </TableRow>
  );
}

export function ReplayCard({ choices, rank }: { choices: Choice[]; rank: Rank }): ReactNode {
  const { catalog } = useServices();
  const translation = useTranslation();
  return (
    <Card>
      <Hint>{`${translation.strings.listCheck.replayHint} ${describeRank(rank, translation)}`}</Hint>
      <View>
        {replayList(catalog, choices, rank).map(replay => (
          <ReplayRow key={replay.year} {...replay} />
        ))}
      </View>
    </Card>
  );
}
