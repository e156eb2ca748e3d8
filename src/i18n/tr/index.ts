import { calculate } from './calculate';
import { common } from './common';
import { compare } from './compare';
import { errors } from './errors';
import { list } from './list';
import { listCheck } from './listCheck';
import { planning } from './planning';
import { resultSets } from './resultSets';
import { school } from './school';
import { schoolFacts } from './schoolFacts';
import { search } from './search';
import { settings } from './settings';
import { share } from './share';
import { tags } from './tags';

export const tr = {
  calculate,
  common,
  compare,
  errors,
  list,
  listCheck,
  planning,
  resultSets,
  school,
  schoolFacts,
  search,
  settings,
  share,
  tags,
};

/** The Turkish table defines the shape that every other language must match. */
export type Strings = typeof tr;
