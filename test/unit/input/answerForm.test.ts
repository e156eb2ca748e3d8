import { createAnswerForm, parseAnswerForm } from '../../../src/domain/input/answerForm';
import { calculateEstimate } from '../../../src/domain/scoring/scores';
import type { ExemptibleSubject } from '../../../src/domain/scoring/subjects';
import { createAnswerSheet, splitAnswers } from '../../support/records';

function parseAnswers(answers: string, exemptSubjects: ExemptibleSubject[] = []) {
  return parseAnswerForm({ texts: splitAnswers(answers), exemptSubjects });
}

describe('parseAnswerForm', () => {
  it('gives a blank form no answer sheet and no error', () => {
    expect(parseAnswers('')).toMatchObject({ answerSheet: null, hasErrors: false });
  });

  it('counts a blank field as zero', () => {
    expect(parseAnswers('12/ /3').answerSheet).toEqual(
      createAnswerSheet('12/0 0/3 0/0 0/0 0/0 0/0'),
    );
  });

  it('accepts exactly as many answers as questions', () => {
    expect(parseAnswers('17/3 15/5 0/20 9/1 10/0 5/5').hasErrors).toBe(false);
  });

  it('flags one answer too many in every subject', () => {
    const { errors } = parseAnswers('18/3 15/6 0/21 9/2 11/0 5/6');

    expect(Object.values(errors)).toEqual(Array(6).fill('tooManyAnswers'));
  });

  it('flags only the row that breaks its limit', () => {
    expect(parseAnswers('17/3 15/7')).toMatchObject({
      hasErrors: true,
      errors: { turkish: null, mathematics: 'tooManyAnswers' },
    });
  });

  it('still calculates rows with too many answers', () => {
    const { nets, answerSheet } = parseAnswers('18/3 15/6 17/3 9/0 9/0 9/0');

    expect(nets).toMatchObject({ turkish: 17, mathematics: 13 });
    expect(calculateEstimate(answerSheet!).estimatedScore).toBe(412.59);
  });

  it.each([
    ['1.5', 'notWholeNumber'],
    ['1,5', 'notWholeNumber'],
    ['abc', 'notWholeNumber'],
    ['1e1', 'notWholeNumber'],
    ['0x5', 'notWholeNumber'],
    ['-3', 'negative'],
  ])('refuses the count %s as %s', (text, expectedError) => {
    expect(parseAnswers(`${text}/0 10/0`)).toMatchObject({
      errors: { turkish: expectedError },
      nets: { turkish: null },
      answerSheet: null,
    });
  });

  it('gives 0 correct and 15 wrong a net of −5', () => {
    expect(parseAnswers('/ 0/15').nets.mathematics).toBe(-5);
  });

  it('ignores the text of an exempt row', () => {
    expect(parseAnswers('20/0 20/0 20/0 10/0 abc/0 10/0', ['religion'])).toMatchObject({
      hasErrors: false,
      nets: { religion: 10 },
    });
  });

  it('restores the answer sheet that a form was created from', () => {
    const sheet = createAnswerSheet('17/0 14/3 17/3 9/0 9/0 0/0', ['english']);

    expect(parseAnswerForm(createAnswerForm(sheet)).answerSheet).toEqual(sheet);
  });
});
