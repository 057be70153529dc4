import { expect } from '@playwright/test';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'link', 'switch'];

/** One person's app in a browser page, driven by what they can see. Counts their taps. */
export class Phone {
  tapCount = 0;
  beforeTap = null;

  constructor(page) {
    this.page = page;
  }

  /** Finds a control by its accessible name: a whole string, or a pattern. */
  findControl(name, scope = this.page) {
    return CONTROL_ROLES.map((role) => scope.getByRole(role, { name, exact: true }))
      .reduce((controls, control) => controls.or(control))
      .first();
  }

  findText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  findField(label) {
    return this.page
      .locator('input, textarea')
      .and(this.page.getByLabel(label, { exact: true }))
      .filter({ visible: true });
  }

  async tapLocator(locator) {
    await this.beforeTap?.();
    this.tapCount += 1;
    await locator.and(this.page.locator(':not([aria-busy="true"])')).click();
  }

  async tap(...names) {
    for (const name of names) await this.tapLocator(this.findControl(name));
  }

  tapInSheet(name) {
    return this.tapLocator(this.findControl(name, this.page.getByRole('dialog')));
  }

  /** Taps a button, then the same one in the sheet that asks for confirmation. */
  async tapAndConfirm(name) {
    await this.tap(name);
    await this.tapInSheet(name);
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  /** Taps the row or card that contains each text, ignoring banners. */
  async tapRow(...texts) {
    for (const name of texts) {
      await this.tapLocator(
        this.page
          .getByRole('button', { name })
          .and(this.page.locator(':not([role="status"] *)'))
          .first(),
      );
    }
  }

  openTab(name) {
    return this.tapLocator(this.page.getByRole('tab', { name }).last());
  }

  async fill(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.findField(label).fill(value);
    }
  }

  async expectText(...texts) {
    for (const text of texts) await expect(this.findText(text).first()).toBeVisible();
  }

  expectNoText(text) {
    return expect(this.findText(text)).toHaveCount(0);
  }

  /** Signs in through the local provider's page. */
  async signIn(name, buttonLabel = 'Continue with Google') {
    const popupPromise = this.page.waitForEvent('popup');
    await this.tap(buttonLabel);
    const popup = await popupPromise;
    await popup.getByLabel('Name').fill(name);
    await popup.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
  }

  async signUp(name) {
    await this.signIn(name);
    await this.tap('Save');
  }

  /** The server receives the next matching request, but the app gets no reply. */
  dropNextReply(urlPattern) {
    return this.page.route(urlPattern, (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Waits until the device has stored the response for `url`. */
  waitUntilCached(url) {
    return this.page.waitForFunction(
      (key) => JSON.parse(localStorage.getItem('manita.cache'))?.state.entries[key],
      url,
    );
  }
}
