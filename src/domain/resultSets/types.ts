import type { AnswerSheet } from '../scoring/nets';
import type { Estimate } from '../scoring/scores';

export const MAX_RESULT_SET_COUNT = 200;
export const MAX_LABEL_LENGTH = 40;

export const PLANNING_SOURCES = ['estimate', 'examScale'] as const;
export type PlanningSource = (typeof PLANNING_SOURCES)[number];

export interface OfficialResult {
  examYear: number;
  score: number;
  percentile: number | null;
}

interface AnswerContent extends AnswerSheet, Estimate {
  kind: 'answers';
  planningSource: PlanningSource;
}

interface OfficialContent extends OfficialResult {
  kind: 'official';
}

interface ResultSetHeader {
  id: string;
  label: string;
  createdAt: string;
  updatedAt: string;
  isActive: boolean;
}

export type AnswerResultSet = ResultSetHeader & AnswerContent;
export type OfficialResultSet = ResultSetHeader & OfficialContent;
export type ResultSet = AnswerResultSet | OfficialResultSet;

export interface ResultSetDraft {
  label: string;
  content: AnswerContent | OfficialContent;
  shouldActivate: boolean;
}

/** What Undo needs to restore a deleted set. */
export interface ResultSetDeletion {
  resultSet: ResultSet;
  index: number;
  /** The set that was active right after the deletion. */
  successorId: string | undefined;
}
