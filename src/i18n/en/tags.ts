import type { Strings } from '../tr';
import { formatCount } from './formatCount';

export const tags: Strings['tags'] = {
  title: 'Tags',
  tagCount: count => (count === 0 ? 'No tags yet' : formatCount(count, 'tag')),
  emptyHint: 'Tags such as “near home” group the schools on your list.',
  newTag: 'New tag',
  editTag: 'Edit tag',
  name: 'Tag name',
  add: 'Add',
  color: 'Colour',
  colorNames: {
    teal: 'Teal',
    pink: 'Pink',
    amber: 'Amber',
    blue: 'Blue',
    green: 'Green',
    purple: 'Purple',
    red: 'Red',
    gray: 'Grey',
  },
  usage: count => (count === 0 ? 'Not in use' : `On ${formatCount(count, 'school')}`),
  deleteLabel: name => `Delete tag: ${name}`,
  deleteTitle: name => `Delete “${name}”?`,
  deleteBody: count =>
    count === 0
      ? 'No school has this tag.'
      : `The tag comes off ${formatCount(count, 'school')}. No school leaves your list.`,
};
