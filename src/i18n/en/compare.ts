import { MAX_COMPARISON_SIZE } from '../../domain/comparison';
import type { Strings } from '../tr';

export const compare: Strings['compare'] = {
  title: 'Compare',
  add: 'Add to comparison',
  selected: 'Selected',
  inComparison: 'In comparison',
  selectedCount: count => `${count} of ${MAX_COMPARISON_SIZE} selected`,
  pickAnother: 'Pick another school to compare',
  clearSelection: 'Clear selection',
  remove: name => `Remove from comparison: ${name}`,
  differencesTitle: 'Differences',
  noDifferences: 'Everything else about these schools is the same.',
  noFigures: 'These schools don’t admit by exam, so they have no base scores.',
};
