import compact from 'lodash-es/compact';
import groupBy from 'lodash-es/groupBy';
import { classifyChance } from '../planning/chance';
import { filterByAdmission, type Choice } from './choices';
import { SUBMISSION_RULES } from './submissionRules';

export type FindingKind =
  | 'noSafeChoice'
  | 'higherBelowSafe'
  | 'tooManyExamChoices'
  | 'noLocalChoice'
  | 'tooManyLocalChoices'
  | 'tooManyLocalOfType'
  | 'girlsAndBoysOnly'
  | 'talentSchool'
  | 'familyAgainst'
  | 'noLongerListed';

export interface Finding {
  kind: FindingKind;
  /** The choices concerned, in list order. For `higherBelowSafe`, the first is the safe choice. */
  choices: Choice[];
}

function createFinding(kind: FindingKind, choices: Choice[]): Finding | null {
  return choices.length > 0 ? { kind, choices } : null;
}

function checkSafeChoices(examChoices: Choice[], planningScore: number): Finding[] {
  const scoredChoices = examChoices.flatMap(choice => {
    const baseScore = choice.school?.baseScore ?? null;
    return baseScore === null ? [] : [{ choice, baseScore }];
  });
  const safeChoices = scoredChoices.filter(
    ({ baseScore }) => classifyChance(baseScore, planningScore) === 'safe',
  );
  if (safeChoices.length === 0) {
    return compact([createFinding('noSafeChoice', examChoices)]);
  }

  const findingsBySafeChoice = new Map<Choice, Finding>();
  for (const { choice, baseScore } of scoredChoices) {
    // "Clearly higher" is the margin of the chips: the later school is a reach from the safe one.
    const safeChoice = safeChoices.find(
      safe =>
        safe.choice.entry.position < choice.entry.position &&
        classifyChance(baseScore, safe.baseScore) === 'reach',
    )?.choice;
    if (safeChoice) {
      const choices = findingsBySafeChoice.get(safeChoice)?.choices ?? [safeChoice];
      findingsBySafeChoice.set(safeChoice, {
        kind: 'higherBelowSafe',
        choices: [...choices, choice],
      });
    }
  }
  return Array.from(findingsBySafeChoice.values());
}

function checkLocalChoices(localChoices: Choice[]): Finding[] {
  if (localChoices.length === 0) {
    return [{ kind: 'noLocalChoice', choices: [] }];
  }
  const oversizedGroups = Object.values(
    groupBy(localChoices, choice => choice.identity.type),
  ).filter(group => group.length > SUBMISSION_RULES.maxLocalChoicesPerType);
  return compact([
    createFinding('tooManyLocalChoices', localChoices.slice(SUBMISSION_RULES.maxLocalChoices)),
    ...oversizedGroups.map(group => createFinding('tooManyLocalOfType', group)),
  ]);
}

function checkGenders(choices: Choice[]): Finding | null {
  const singleGenderChoices = choices.filter(
    ({ identity }) => identity.gender === 'girls' || identity.gender === 'boys',
  );
  const genders = new Set(singleGenderChoices.map(({ identity }) => identity.gender));
  return genders.size > 1 ? createFinding('girlsAndBoysOnly', singleGenderChoices) : null;
}

/** Reviews the list. Without a `planningScore`, the checks on safe choices are skipped. */
export function checkList(choices: Choice[], planningScore: number | null): Finding[] {
  const examChoices = filterByAdmission(choices, 'central_exam');
  const submittableChoices = examChoices.slice(0, SUBMISSION_RULES.maxExamChoices);
  const opposedChoices = choices.filter(({ entry }) => entry.familyOpinion === 'against');
  const unlistedChoices = choices.filter(({ school }) => !school);
  return compact([
    ...(planningScore === null ? [] : checkSafeChoices(submittableChoices, planningScore)),
    createFinding('tooManyExamChoices', examChoices.slice(SUBMISSION_RULES.maxExamChoices)),
    ...checkLocalChoices(filterByAdmission(choices, 'local')),
    checkGenders(choices),
    createFinding('talentSchool', filterByAdmission(choices, 'talent_exam')),
    createFinding('familyAgainst', opposedChoices),
    createFinding('noLongerListed', unlistedChoices),
  ]);
}
