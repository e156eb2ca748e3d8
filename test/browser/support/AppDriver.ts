import { expect, type Page } from '@playwright/test';
import type { Strings } from '../../../src/i18n/tr';
import {
  createEntries,
  getSchool,
  REFERENCE_ANSWERS,
  serializeDocuments,
  splitAnswers,
} from '../../support/records';
import { dragBy, getCenter, pressPointer, type PointerType } from './gestures';

type Documents = Parameters<typeof serializeDocuments>[0];
type OptionRole = 'radio' | 'checkbox' | 'switch';
type Tab = 'calculate' | 'search' | 'list' | 'settings';

/** Operates the preview as a user does. */
export class AppDriver {
  readonly page: Page;
  readonly strings: Strings;

  constructor(page: Page, strings: Strings) {
    this.page = page;
    this.strings = strings;
  }

  async launch(documents: Documents = {}, path = '/') {
    await this.page.goto('/favicon.svg');
    await this.page.evaluate(
      values => Object.assign(localStorage, values),
      serializeDocuments(documents),
    );
    await this.page.goto(path);
    await expect(this.page.getByTestId('estimate')).toBeVisible();
  }

  async launchOnTab(tab: Tab, documents: Documents = {}) {
    await this.launch(documents);
    await this.openTab(tab);
  }

  /** Opens My List with an entry for each of `schoolIds`. */
  async launchWithList(schoolIds: string[], documents: Documents = {}) {
    await this.launchOnTab('list', { listEntries: createEntries(schoolIds), ...documents });
  }

  async restart() {
    await this.page.reload();
  }

  /** Makes writes fail until the next restart. */
  async failWrites() {
    await this.page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('Storage is full', 'QuotaExceededError');
      };
    });
  }

  readStorage() {
    return this.page.evaluate((): Record<string, string> => ({ ...localStorage }));
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getOption(role: OptionRole, name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** The topmost sheet or dialog. */
  getDialog() {
    return this.page.getByRole('dialog');
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).tap();
  }

  async tapOption(role: OptionRole, name: string | RegExp) {
    await this.getOption(role, name).tap();
  }

  /** Taps a button of the only open sheet or dialog, and waits until it has closed. */
  async closeDialog(buttonName: string | RegExp = this.strings.common.close) {
    await this.getDialog().getByRole('button', { name: buttonName, exact: true }).tap();
    await expect(this.getDialog()).toBeHidden();
  }

  /** Opens a single-choice picker and selects `optionName`, which closes it. */
  async pickOption(buttonName: string | RegExp, optionName: string) {
    await this.tapButton(buttonName);
    await this.tapOption('radio', optionName);
    await expect(this.getDialog()).toBeHidden();
  }

  async openTab(tab: Tab) {
    await this.page.getByTestId(`tab-${tab}`).tap();
  }

  async enterAnswers(answers = REFERENCE_ANSWERS) {
    for (const [subject, { correct, wrong }] of Object.entries(splitAnswers(answers))) {
      await this.page.getByTestId(`${subject}-correct`).fill(correct);
      await this.page.getByTestId(`${subject}-wrong`).fill(wrong);
    }
  }

  async saveSet(label: string) {
    await this.page.getByTestId('save-set').tap();
    await this.page.getByTestId('set-label').fill(label);
    await this.page.getByTestId('confirm-save').tap();
    await expect(this.getDialog()).toBeHidden();
  }

  /** Clears the filters, searches for the school by name, and returns its row. */
  async findSchool(schoolId: string) {
    const { name, district, cityName } = getSchool(schoolId);
    await this.openTab('search');
    await this.page.getByTestId('search-text').fill(name);
    await this.tapButton(this.strings.search.clearAll);
    await this.page.getByTestId('search-text').fill(`${name} ${district} ${cityName}`);
    return this.page.getByTestId(`school-${schoolId}`);
  }

  async openSchool(schoolId: string) {
    await (await this.findSchool(schoolId)).tap();
  }

  /** Long-presses each school in Search until the app has accepted or refused it. */
  async selectForComparison(schoolIds: string[]) {
    for (const schoolId of schoolIds) {
      const row = await this.findSchool(schoolId);
      const pointer = await pressPointer(row);
      const refusal = this.getText(this.strings.errors.violations.comparisonLimit);
      await expect(row.getByText(this.strings.compare.inComparison).or(refusal)).toBeVisible();
      await pointer.release();
    }
  }

  async openComparison(schoolIds: string[]) {
    await this.selectForComparison(schoolIds);
    await this.page.getByTestId('open-compare').tap();
  }

  getEntry(schoolId: string) {
    return this.page.getByTestId(`entry-${schoolId}`);
  }

  async openEntry(schoolId: string) {
    await this.openTab('list');
    await this.getEntry(schoolId).tap();
  }

  getDragHandle(schoolId: string) {
    return this.getEntry(schoolId).getByRole('button', { name: this.strings.list.reorder('') });
  }

  /** Drags an entry by its handle to the position of another. */
  async dragEntry(schoolId: string, targetSchoolId: string, pointerType?: PointerType) {
    const source = await getCenter(this.getEntry(schoolId));
    const target = await getCenter(this.getEntry(targetSchoolId));
    await dragBy(this.getDragHandle(schoolId), { x: 0, y: target.y - source.y }, pointerType);
  }

  /** The school ids of the mounted rows or columns, in document order. */
  getSchoolIds(kind: 'school' | 'entry' | 'compare') {
    return this.page
      .getByTestId(new RegExp(`^${kind}-s\\d+$`))
      .evaluateAll(elements => elements.map(element => element.dataset.testid!.split('-')[1]));
  }
}
