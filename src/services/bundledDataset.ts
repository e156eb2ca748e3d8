import chanceRecords from '../assets/data/chanceRecords.json';
import cities from '../assets/data/cities.json';
import examScales from '../assets/data/examScales.json';
import fields from '../assets/data/fields.json';
import languages from '../assets/data/languages.json';
import meta from '../assets/data/meta.json';
import percentiles from '../assets/data/percentiles.json';
import schools from '../assets/data/schools.json';
import searchIndex from '../assets/data/searchIndex.json';
import sortOrders from '../assets/data/sortOrders.json';
import type { Dataset, School } from '../domain/dataset/types';
import { bundledYearStats } from './bundledYearStats';

/** Returns the output of `npm run data`, which has validated it at build time. */
export function loadBundledDataset(): Dataset {
  return {
    meta,
    cities,
    fields,
    languages,
    schools: schools as School[],
    searchIndex: searchIndex as Dataset['searchIndex'],
    sortOrders,
    // Search does not need the year figures, so they stay unloaded until a school is opened.
    get yearStats() {
      return bundledYearStats;
    },
    percentiles,
    examScales,
    chanceRecords,
  };
}
