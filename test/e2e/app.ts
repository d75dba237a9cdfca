import { test as base, expect } from '@playwright/test';

import { stopHistory, watchHistory } from './history';
import { keptTab } from './kept-tab';

export { expect };

/** The running app, found by role and name as a person finds it. A string must match whole. */
export class App {
  constructor(page) {
    this.page = page;
  }

  /** Loads a path. The first load sets the clock, to a local time: Friday 8 January 2027 unless given. */
  async open(path = '/', now = '2027-01-08T10:00') {
    const setClock = await this.page.addInitScript((start) => {
      if (location.protocol === 'http:') localStorage.clockOffset ??= new Date(start).getTime() - Date.now();
    }, now);
    await stopHistory(this.page);
    await this.page.goto(path);
    await setClock.dispose();
    await expect(this.screen).toBeVisible({ timeout: 60_000 });
  }

  async reload() {
    await stopHistory(this.page);
    await this.page.reload();
  }

  /** Moves the clock to a local time, and returns to the app. */
  moveClockTo(now) {
    return this.page.evaluate((to) => window.controls.moveClockTo(new Date(to).getTime()), now);
  }

  loadSample() {
    return this.page.evaluate(() => window.controls.loadSample());
  }

  /** Sets a scene or looks behind it. The screens then read everything again. */
  sql(statement, params = []) {
    return this.page.evaluate(
      ([text, values]) => window.controls.sql(text, values).finally(window.controls.resume),
      [statement, params],
    );
  }

  /** The screen that shows, when no sheet covers it. Of a tab it is the chosen segment, without the hidden ones. */
  get screen() {
    const main = this.page.getByRole('main');
    return main.or(main.locator('[data-testid="pane"]:not([aria-hidden="true"])')).last();
  }

  get sheet() {
    return this.page.getByRole('dialog');
  }

  get dialog() {
    return this.page.getByRole('alertdialog');
  }

  get toast() {
    return this.page.getByRole('status');
  }

  role(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name) {
    return this.role('button', name);
  }

  field(name) {
    return this.role('textbox', name);
  }

  press(name) {
    return this.button(name).click();
  }

  /** Picks a chip, an option in a sheet or a day. */
  choose(name) {
    return this.role('radio', name).click();
  }

  /** Taps a tab, then perhaps a segment. */
  async goTo(...tabs) {
    for (const name of tabs) await this.role('tab', name).click();
  }

  async fill(values) {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }
}

/** Collects what must never happen: a console error, an uncaught error, or a request that leaves the machine. */
export function watchForFaults(context) {
  const faults = [];
  context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
  context.on('weberror', (failure) => faults.push(String(failure.error().stack)));
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && !['127.0.0.1', 'localhost'].includes(hostname))
      faults.push(request.url());
  });
  return faults;
}

/** A test with a context of its own, for one that changes the browser's timers, network or tabs. */
export const isolatedTest = base.extend({
  app: async ({ page, context }, use) => {
    const faults = watchForFaults(context);
    const watching = await page.addInitScript(watchHistory);
    await use(new App(page));
    if (!page.isClosed()) await watching.dispose();
    expect(faults).toEqual([]);
  },
});

export const test = isolatedTest.extend(keptTab);
