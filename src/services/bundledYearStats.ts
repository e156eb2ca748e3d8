import yearStats from '../assets/data/yearStats.json';
import type { SchoolYearStat } from '../domain/dataset/types';

/** A named export in its own module, which Metro's inline requires load on first access. */
export const bundledYearStats = yearStats as SchoolYearStat[];
