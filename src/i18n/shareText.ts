import compact from 'lodash-es/compact';
import type { Catalog } from '../domain/dataset/catalog';
import type { Admission } from '../domain/dataset/types';
import { filterByAdmission, type Choice } from '../domain/list/choices';
import type { Plan } from '../domain/planning/plan';
import { describeLatestFigures, describePlanningScore, describeSchool } from './descriptions';
import type { Translation } from './translations';

export const SHARE_OPTIONS = ['notes', 'opinions', 'score'] as const;
export type ShareOption = (typeof SHARE_OPTIONS)[number];

/** The order in which e-Okul asks for the choices. */
const GROUP_ORDER: Admission[] = ['local', 'central_exam', 'talent_exam'];
const INDENT = '   ';

export interface ShareRequest {
  choices: Choice[];
  plan: Plan | null;
  /** The private content to include. */
  options: ShareOption[];
  deviceYear: number;
  catalog: Catalog;
  translation: Translation;
}

function formatField(label: string, value: string | null | undefined): string | null {
  return value?.trim() ? `${label}: ${value.trim()}` : null;
}

function formatChoice(choice: Choice, ordinal: number, request: ShareRequest): string {
  const { catalog, translation, options, deviceYear } = request;
  const { strings } = translation;
  const { list } = strings;
  const { entry, school, identity, tags } = choice;
  // Codes change every year, so the code of another year would select the wrong school.
  const preferenceCode = catalog.findYearStat(entry.schoolId, deviceYear)?.preferenceCode;

  const lines = [
    `${ordinal}. ${identity.name}`,
    describeSchool(identity, strings),
    school
      ? formatField(String(catalog.meta.latestYear), describeLatestFigures(school, translation))
      : strings.schoolFacts.noLongerListed,
    formatField(strings.schoolFacts.preferenceCode(deviceYear), preferenceCode),
  ];
  if (options.includes('notes')) {
    lines.push(
      formatField(list.noteKinds.note, entry.note),
      formatField(strings.tags.title, tags.map(tag => tag.name).join(', ')),
    );
  }
  if (options.includes('opinions')) {
    const opinion = entry.familyOpinion === 'none' ? null : list.opinions[entry.familyOpinion];
    lines.push(
      formatField(list.familyOpinion, opinion),
      formatField(list.noteKinds.familyNote, entry.familyNote),
    );
  }
  return compact(lines).join('\n').replace(/\n/g, `\n${INDENT}`);
}

export function createShareText(request: ShareRequest): string {
  const { choices, plan, options, translation } = request;
  const { share } = translation.strings;
  const score =
    plan &&
    options.includes('score') &&
    formatField(share.options.score, describePlanningScore(plan, translation));
  const groups = GROUP_ORDER.map(admission => {
    const items = filterByAdmission(choices, admission).map((choice, index) =>
      formatChoice(choice, index + 1, request),
    );
    return items.length > 0 && [share.groups[admission], ...items].join('\n\n');
  });
  return compact([share.heading, score, ...groups, share.footer]).join('\n\n');
}
