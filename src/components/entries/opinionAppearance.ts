import type { ColorRole } from '../../constants/colors';
import type { FamilyOpinion } from '../../domain/list/types';
import type { IconName } from '../common/Icon';

export type StatedOpinion = Exclude<FamilyOpinion, 'none'>;

export const STATED_OPINIONS: StatedOpinion[] = ['agree', 'unsure', 'against'];

export const OPINION_ICONS: Record<StatedOpinion, IconName> = {
  agree: 'thumb-up',
  unsure: 'help-circle',
  against: 'thumb-down',
};

export const OPINION_COLORS: Record<StatedOpinion, ColorRole> = {
  agree: 'positive',
  unsure: 'caution',
  against: 'negative',
};
