import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import {
  createEntries,
  getSchool,
  REFERENCE_ANSWERS,
  serializeDocuments,
  splitAnswers,
} from '../../support/records';
import { ControlDriver } from './ControlDriver';
import { dragBy, getCenter, pressPointer, type PointerType } from './gestures';

type Documents = Parameters<typeof serializeDocuments>[0];
type Tab = 'calculate' | 'search' | 'list' | 'settings';

/** Operates the preview as a user does. */
export class AppDriver extends ControlDriver {
  async launch(documents: Documents = {}, path = '/') {
    // An init script runs on every load, so the launch id keeps it from undoing later writes.
    await this.page.addInitScript(
      ({ launchId, values }) => {
        if (!sessionStorage.getItem(launchId)) {
          sessionStorage.setItem(launchId, 'seeded');
          localStorage.clear();
          Object.assign(localStorage, values);
        }
      },
      { launchId: randomUUID(), values: serializeDocuments(documents) },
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

  async launchOnSchool(schoolId: string, documents: Documents = {}) {
    await this.launch(documents);
    await this.openSchool(schoolId);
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

  getSavedSet(label: string) {
    return this.page.getByRole('button').filter({ has: this.getText(label) });
  }

  /** The star of a saved set, which is checked while the set is active. */
  getSetStar(label: string) {
    return this.getOption('radio', this.strings.resultSets.activateLabel(label));
  }

  getResultCount() {
    return this.page.getByTestId('result-count');
  }

  getRemoveFilterButton(label: string) {
    return this.getButton(this.strings.search.removeFilter(label));
  }

  /** Searches the open picker for `query` and toggles `optionName`. */
  async togglePickerOption(query: string, optionName: string) {
    await this.getField(this.strings.common.searchOptions).fill(query);
    await this.tapOption('checkbox', optionName);
  }

  getSchoolRow(schoolId: string) {
    return this.page.getByTestId(`school-${schoolId}`);
  }

  /** Clears the filters, searches for the school by name, and returns its row. */
  async findSchool(schoolId: string) {
    const { name, district, cityName } = getSchool(schoolId);
    await this.openTab('search');
    await this.page.getByTestId('search-text').fill(name);
    await this.tapButton(this.strings.search.clearAll);
    await this.page.getByTestId('search-text').fill(`${name} ${district} ${cityName}`);
    return this.getSchoolRow(schoolId);
  }

  async openSchool(schoolId: string) {
    await (await this.findSchool(schoolId)).tap();
  }

  /** Long-presses each school in the current results until the app has accepted or refused it. */
  async longPressSchools(schoolIds: string[]) {
    for (const schoolId of schoolIds) {
      const row = this.getSchoolRow(schoolId);
      const pointer = await pressPointer(row.getByText(this.strings.schoolFacts.metrics.baseScore));
      const refusal = this.getText(this.strings.errors.violations.comparisonLimit);
      await expect(row.getByText(this.strings.compare.inComparison).or(refusal)).toBeVisible();
      await pointer.release();
    }
  }

  async selectForComparison(schoolIds: string[]) {
    for (const schoolId of schoolIds) {
      await this.findSchool(schoolId);
      await this.longPressSchools([schoolId]);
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

  /** Adds a tag by name in the open entry editor. */
  async addEntryTag(name: string) {
    await this.tapButton(this.strings.tags.newTag);
    await this.getField(this.strings.tags.name).fill(name);
    await this.tapButton(this.strings.tags.add);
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

  async deleteAllData() {
    await this.openTab('settings');
    await this.page.getByTestId('wipe').tap();
    await this.page.getByTestId('confirm-wipe').tap();
  }

  /** The school ids of the mounted rows or columns, in document order. */
  getSchoolIds(kind: 'school' | 'entry' | 'compare') {
    return this.page
      .getByTestId(new RegExp(`^${kind}-s\\d+$`))
      .evaluateAll(elements => elements.map(element => element.dataset.testid!.split('-')[1]));
  }
}
