import type { School } from '../../domain/dataset/types';
import { classifyChance, type Chance } from '../../domain/planning/chance';
import type { Strings } from '../../i18n/tr';
import type { PillProps } from '../common/Pill';

const CHANCE_APPEARANCES: Record<Chance, Omit<PillProps, 'label'>> = {
  safe: { tone: 'positive', icon: 'shield-check-outline' },
  target: { tone: 'caution', icon: 'crosshairs' },
  reach: { tone: 'negative', icon: 'trending-up' },
};

const ADMISSION_ICONS = { local: 'home-outline', talent_exam: 'star-four-points-outline' } as const;

export function getChancePill(chance: Chance, strings: Strings): PillProps {
  return { ...CHANCE_APPEARANCES[chance], label: strings.planning.chances[chance] };
}

/** The school's chance, or its admission if that is not by exam. Null when a score is missing. */
export function getStatusPill(
  school: School,
  planningScore: number | null,
  strings: Strings,
): PillProps | null {
  const { admission, baseScore } = school;
  if (admission !== 'central_exam') {
    return {
      tone: 'primary',
      icon: ADMISSION_ICONS[admission],
      label: strings.schoolFacts.admissions[admission],
    };
  }
  if (baseScore === null || planningScore === null) {
    return null;
  }
  return getChancePill(classifyChance(baseScore, planningScore), strings);
}
