import { expect } from '@playwright/test';

/** One phone. Locators match only what is on screen; a string must match whole, a RegExp may match a part. */
export class AppPage {
  constructor(page, apiUrl) {
    this.page = page;
    this.apiUrl = apiUrl;
    this.toast = page.getByTestId('toast');
    this.sheet = page.getByRole('dialog');
    this.offlineBanner = this.getText(/You’re offline/).first();
  }

  /** Screens beneath the current one stay in the DOM, hidden from assistive technology. */
  getText(text) {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(exposedElements).filter({ visible: true });
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getField(label) {
    return this.getByRole('textbox', label);
  }

  /** A label with its value, such as `getValue('Estimated total', '₹1,800')`. */
  getValue(label, value) {
    return this.getByRole('group', `${label}: ${value}`);
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  selectOption(name) {
    return this.getByRole('radio', name).click();
  }

  /** A bottom tab or a segment. */
  selectTab(name) {
    return this.getByRole('tab', name).click();
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) await this.getField(label).fill(value);
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
    await expect(this.offlineBanner).toBeVisible({ visible: isOffline });
  }

  /** Everything on the phone, by key: `secure:*` is the secure store and `storage:*` is AsyncStorage. */
  readStorage() {
    return this.page.evaluate(() => ({ ...sessionStorage }));
  }

  /** Restarts the app once the throttled cache write contains each of `cachedTexts`. */
  async restartApp(...cachedTexts) {
    for (const text of cachedTexts) {
      await expect.poll(async () => (await this.readStorage())['storage:query-cache']).toContain(text);
    }
    await this.page.reload();
  }
}
