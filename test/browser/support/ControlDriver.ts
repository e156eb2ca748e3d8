import { expect, type Page } from '@playwright/test';
import type { Strings } from '../../../src/i18n/tr';

type OptionRole = 'radio' | 'checkbox' | 'switch';

/** Finds and operates the controls that all screens share, by role and accessible name. */
export class ControlDriver {
  readonly page: Page;
  readonly strings: Strings;

  constructor(page: Page, strings: Strings) {
    this.page = page;
    this.strings = strings;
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

  /** The table row that contains `text`. */
  getTableRow(text: string | RegExp) {
    return this.page.getByRole('group').filter({ hasText: text });
  }

  getChart() {
    return this.page.getByRole('img', { name: /.+/ });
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
}
