import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import {
  OPINION_COLORS,
  OPINION_ICONS,
  type StatedOpinion,
} from '../../../components/entries/opinionAppearance';
import { useTranslation } from '../../../store/TranslationContext';

export function OpinionIcon({ opinion }: { opinion: StatedOpinion }): ReactNode {
  const { list } = useTranslation().strings;
  return (
    <View role="img" aria-label={`${list.familyOpinion}: ${list.opinions[opinion]}`}>
      <Icon name={OPINION_ICONS[opinion]} color={OPINION_COLORS[opinion]} />
    </View>
  );
}
