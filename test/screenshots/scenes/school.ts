import { SCHOOL_IDS } from '../../support/records';
import type { Scene } from './types';

const { reach, target, safe, nineYears, longestName, boysOnlyWithoutScore, local, talent } =
  SCHOOL_IDS;

export const schoolScenes: Record<string, Scene> = {
  school: { prepare: app => app.openSchool(reach) },
  'school-nine-years': { prepare: app => app.openSchool(nineYears) },
  'school-longest-name': { documents: {}, prepare: app => app.openSchool(longestName) },
  'school-without-score': {
    async prepare(app, { schoolFacts }) {
      await app.openSchool(boysOnlyWithoutScore);
      await app.tapOption('radio', schoolFacts.metrics.percentile);
    },
  },
  'school-local': { documents: {}, prepare: app => app.openSchool(local) },
  'school-talent': { documents: {}, prepare: app => app.openSchool(talent) },
  'compare-bar': { prepare: app => app.selectForComparison([reach, target]) },
  compare: { prepare: app => app.openComparison([reach, target, safe]) },
  'compare-four': {
    prepare: app => app.openComparison([nineYears, longestName, boysOnlyWithoutScore, local]),
  },
};
