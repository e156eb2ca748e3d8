/** What a family may submit in e-Okul, according to the placement guide of `guideYear`. */
export const SUBMISSION_RULES = {
  guideYear: 2026,
  /** The limit before 2020. My List warns above it. */
  originalMaxExamChoices: 5,
  maxExamChoices: 10,
  maxLocalChoices: 5,
  maxLocalChoicesPerType: 3,
  /** How many of the first local choices must be in the pupil's registration area. */
  registrationAreaChoices: 3,
  maxBoardingChoices: 5,
} as const;
