import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.launch());

test('the return key moves to the next field, where typing replaces the count', async ({
  app,
  page,
}) => {
  await app.enterAnswers();
  await page.getByTestId('turkish-wrong').tap();

  await page.keyboard.press('Enter');
  const nextInput = page.getByTestId('mathematics-correct');
  await expect(nextInput).toBeFocused();
  await expect(nextInput).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('0');

  await expect(page.getByTestId('mathematics-net')).toHaveText('−1.00');
});

test('a pasted count that is not a whole number is kept and explained', async ({ page }) => {
  for (const [text, message] of [
    ['1.5', 'Enter a whole number.'],
    ['-3', 'An answer count can’t be negative.'],
    ['abc', 'Enter a whole number.'],
  ]) {
    await page.getByTestId('science-correct').fill(text);

    await expect(page.getByTestId('science-correct')).toHaveValue(text);
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(page.getByTestId('science-net')).toHaveText('—');
    await expect(page.getByTestId('save-set')).toBeDisabled();
  }
});

test('Clear empties the form, and Undo restores it', async ({ app, page }) => {
  await app.enterAnswers();

  await app.tapButton('Clear');
  await expect(page.getByTestId('turkish-correct')).toBeEmpty();
  await expect(page.getByTestId('estimate')).toHaveText('—');

  await app.tapButton('Undo');
  await expect(page.getByTestId('estimate')).toHaveText('412.59');
});

test('the year selector changes the band and the exam scale, not the estimate', async ({
  app,
  page,
}) => {
  await app.enterAnswers();
  await expect(app.getText('7.17–8.80%')).toBeVisible();
  await expect(page.getByTestId('exam-scale')).toHaveText(/2026.*432\.02/);

  await app.pickOption('Exam year: 2026', '2025');

  await expect(app.getText('7.97–9.50%')).toBeVisible();
  await expect(page.getByTestId('exam-scale')).toHaveText(/2025.*431\.81/);
  await expect(page.getByTestId('estimate')).toHaveText('412.59');
});

test('the exam scale opens the score and percentile of every year', async ({ app, page }) => {
  await app.enterAnswers();

  await page.getByTestId('exam-scale').tap();

  await expect(app.getTableRow(/^202[2-6]/)).toHaveCount(5);
  await expect(app.getTableRow(/^2026/)).toHaveText(/432\.02.*5\.18%/);
  await expect(app.getTableRow(/^2025/)).toHaveText(/431\.81.*5\.96%/);
  await expect(app.getDialog()).toContainText('The two estimates differ because');
});

test('80 of 80 right with an exemption from Religious Culture scores 500', async ({
  app,
  page,
}) => {
  await app.enterAnswers('20/0 20/0 20/0 10/0 0/0 10/0');

  await app.tapButton('How this is estimated');
  await app.tapOption('switch', 'Exempt from Religious Culture');
  await app.closeDialog();

  await expect(page.getByTestId('religion-correct')).toBeHidden();
  await expect(page.getByTestId('estimate')).toHaveText('500.00');
  await expect(page.getByTestId('exam-scale')).toContainText('500.00');
});
