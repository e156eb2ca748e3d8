import type { Strings } from '../tr';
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

export const en: Strings = {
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
