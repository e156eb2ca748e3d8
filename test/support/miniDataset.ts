import path from 'node:path';
import { buildDataset } from '../../scripts/data/buildDataset';
import type { Dataset } from '../../src/domain/dataset/types';

export const MINI_TABLES_DIRECTORY = path.join(__dirname, '../fixtures/miniTables');

/**
 * Real rows for 2024–2026, with coarse percentile tables. Too small to have `chanceRecords`.
 *
 * - s340672, s340673, s340695, s340675: Reach, Target, Target and Safe for a score of 412.59
 * - s340270, s340271: the German and English programmes of one school, with a prep year
 * - s060076: a science school with boarding
 * - s340703: girls only
 * - s060422: has a field and a track, and no base score in 2024
 * - s060063: boys only, and no base score in the latest year
 * - s030083, s600020: local schools with the same name and district in two cities
 * - s340665: admits by talent exam
 */
export const miniDataset: Dataset = buildDataset(MINI_TABLES_DIRECTORY, '2026-08-15');
