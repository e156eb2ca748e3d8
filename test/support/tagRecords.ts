import { TAG_COLORS } from '../../src/constants/colors';
import type { Tag } from '../../src/domain/list/types';

/** The id of each tag is its name. */
export function createTags(names: string[]): Tag[] {
  return names.map(name => ({ id: name, name, color: TAG_COLORS.teal }));
}
