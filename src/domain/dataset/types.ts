import type { Chance } from '../planning/chance';
import type { Subject } from '../scoring/subjects';
import type { TextIndex } from '../search/textIndex';

export const SCHOOL_TYPES = [
  'science',
  'anatolian',
  'social_sciences',
  'vocational_technical',
  'imam_hatip',
  'fine_arts',
  'sports',
  'other',
] as const;
export const ADMISSIONS = ['central_exam', 'local', 'talent_exam'] as const;
export const TRACKS = ['technical', 'vocational'] as const;
export const GENDERS = ['mixed', 'girls', 'boys'] as const;
export const BOARDING_OPTIONS = ['none', 'mixed', 'girls', 'boys'] as const;
export const METRICS = ['baseScore', 'percentile', 'quota'] as const;

export type SchoolType = (typeof SCHOOL_TYPES)[number];
export type Admission = (typeof ADMISSIONS)[number];
export type Track = (typeof TRACKS)[number];
export type Gender = (typeof GENDERS)[number];
export type Boarding = (typeof BOARDING_OPTIONS)[number];
export type Metric = (typeof METRICS)[number];
export type SortDirection = 'ascending' | 'descending';

/** One year's figures. Throughout the dataset, `null` means unknown. */
export type Figures = Record<Metric, number | null>;

/** The fields that distinguish a programme from every other on screen. */
export interface SchoolIdentity {
  name: string;
  cityName: string;
  district: string;
  type: SchoolType;
  admission: Admission;
  field: string | null;
  track: Track | null;
  /** First foreign language, as an ISO 639-1 code. */
  language: string | null;
  hasPrepYear: boolean | null;
  gender: Gender | null;
}

/** One programme that a pupil can choose, with the figures of `DatasetMeta.latestYear`. */
export interface School extends SchoolIdentity, Figures {
  id: string;
  cityCode: number;
  boarding: Boarding | null;
}

export interface SchoolYearStat extends Figures {
  schoolId: string;
  year: number;
  preferenceCode: string | null;
}

export interface PercentileRow {
  year: number;
  score: number;
  percentile: number;
}

/** One year's scale: score = constant + Σ coefficient × unrounded net. */
export interface ExamScale {
  year: number;
  constant: number;
  coefficients: Record<Subject, number>;
}

export interface City {
  code: number;
  name: string;
  /** In Turkish alphabetical order. */
  districts: string[];
}

export interface DatasetMeta {
  version: string;
  /** ISO date. */
  builtAt: string;
  /** Every year with at least one SchoolYearStat, ascending. */
  years: number[];
  /** The last year with base scores and a percentile table. */
  latestYear: number;
  /** Years whose school percentiles are interpolated rather than published. */
  interpolatedYears: number[];
  /** Distinct schools. A school has one School row per programme. */
  institutionCount: number;
  programmeCounts: Record<Admission, number>;
}

/** Backtest result for pupils whose percentile lies between the two bounds. */
export interface ChanceRecord {
  minPercentile: number;
  maxPercentile: number;
  firstYear: number;
  lastYear: number;
  /** Percentage (0–100) of pupil-programme pairs that cleared the cut-off. */
  successRates: Record<Chance, number>;
}

export interface Dataset {
  meta: DatasetMeta;
  /** In Turkish alphabetical order, as are `fields` and `schools`. */
  cities: City[];
  fields: string[];
  /** ISO 639-1 codes, most frequent first. */
  languages: string[];
  schools: School[];
  /** Over the name, district, city and field of each of `schools`. */
  searchIndex: TextIndex;
  /** Permutations of the indexes of `schools`: missing figures last, ties in name order. */
  sortOrders: Record<Metric, Record<SortDirection, number[]>>;
  /** Sorted by school id, then by ascending year. */
  yearStats: SchoolYearStat[];
  /** Sorted by ascending year, then by descending score. */
  percentiles: PercentileRow[];
  /** Sorted by ascending year. At least one up to the latest year has a percentile table. */
  examScales: ExamScale[];
  /** Sorted by ascending percentile. Empty when the dataset is too small to backtest. */
  chanceRecords: ChanceRecord[];
}
