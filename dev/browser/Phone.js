// One person's phone in the browser, used as they would use it. Tests and the benchmark share it.

const { expect } = require('@playwright/test');
const { toE164 } = require('../../functions/domain/phone');
const { hostOf } = require('../addresses');
const { readMessages } = require('../backend/messages');

const FIREBASE = new RegExp(['auth', 'firestore', 'functions'].map(hostOf).join('|'));
const RECEIPT_NUMBER = /^[A-Z]{3}-\d{4}-\d{5,}$/;

/** What the stand-in gateway has sent to a number, newest first. */
const messagesTo = (phone) => readMessages().filter(({ to }) => to === toE164(phone));

const lastCodeOf = (phone) =>
  messagesTo(phone)
    .find(({ text }) => /^\d{6} /.test(text))
    .text.slice(0, 6);

class Phone {
  constructor(page) {
    this.page = page;
  }

  role(role, name, within = this.page) {
    return within.getByRole(role, { name, exact: true });
  }

  button(name, within) {
    return this.role('button', name, within);
  }

  // Screens lower in the stack stay in the page, so these keep to what shows.
  text(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  id(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  field(label) {
    return this.page.locator(`input[aria-label="${label}"]`).filter({ visible: true });
  }

  card(testId, hasText) {
    return this.id(testId).filter({ hasText });
  }

  /** The words of the top screen's cards, from the top down. A long list reuses them in any order. */
  rows(testId) {
    return this.id(testId).evaluateAll((cards) =>
      cards
        .filter((card) => !card.closest('[aria-hidden="true"]'))
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((card) => card.textContent.replaceAll('\u00a0', ' ')),
    );
  }

  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  /** Taps a button of the open dialog. */
  confirm(name) {
    return this.button(name, this.page.getByRole('dialog')).click();
  }

  choose(name, group) {
    return this.role('radio', name, group && this.role('radiogroup', group)).click();
  }

  tab(name) {
    return this.role('tab', new RegExp(name)).click();
  }

  async fill(fields) {
    for (const [label, value] of Object.entries(fields)) await this.field(label).fill(value);
  }

  async sees(...texts) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  /** Takes the text that each test id should have. */
  async seesFigures(figures) {
    for (const [id, text] of Object.entries(figures)) await expect(this.id(id)).toHaveText(text);
  }

  /** All that is on the disk, as one text. */
  stored() {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  async back(times = 1) {
    for (let left = times; left > 0; left -= 1) await this.tap('Back');
  }

  setSignal(on) {
    return this.page.context().setOffline(!on);
  }

  /** Starts the app again with no signal. Its own files, which a phone would have, still load. */
  async restartOffline() {
    await this.page.route(FIREBASE, (route) => route.abort());
    await this.setSignal(true);
    await this.page.goto('/');
    await this.page.getByRole('heading').first().waitFor();
    await this.page.evaluate(() => document.fonts.ready);
    await this.setSignal(false);
    await this.page.unroute(FIREBASE);
  }

  /** Hands `handle` the route of each call to the server that includes an action. */
  intercept(action, handle) {
    return this.page.route('**/act', (route) =>
      route.request().postData()?.includes(`"${action}"`) ? handle(route) : route.fallback(),
    );
  }

  /** Sends the app to the background, or brings it back. */
  setShown(shown) {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      shown ? 'visible' : 'hidden',
    );
  }

  /** Leaves the app and returns. Only the wall clock moves, as on a phone that sleeps. */
  async leaveFor(minutes) {
    await this.setShown(false);
    await this.page.evaluate((ms) => {
      const { now } = Date;
      Date.now = () => now() + ms;
    }, minutes * 60_000);
    await this.setShown(true);
  }

  async turnOnLock() {
    await this.tab('Account');
    await this.role('switch', /^Fingerprint/).click();
    await this.tap('Touch the sensor');
    await expect(this.role('switch', /^Fingerprint/)).toBeChecked();
    await this.tab('Events');
  }

  /** From the Events tab, and back to it. */
  async choosePrinter({ onEverySave } = {}) {
    await this.tab('Account');
    await this.tap(/^Receipt printer/);
    await this.choose(/^MTP-II/);
    if (onEverySave) await this.role('switch', /^Print on every save/).click();
    await this.back();
    await this.tab('Events');
  }

  setDesk(changes) {
    return this.page.evaluate((each) => window.desk.set(each), changes);
  }

  desk(name) {
    return this.page.evaluate((key) => JSON.parse(JSON.stringify(window.desk.state[key])), name);
  }

  /** Takes the file that was handed to the share sheet. */
  async sharedFile() {
    await this.page.waitForFunction(() => window.desk.state.files.length);
    const { name, url } = await this.page.evaluate(() => {
      const [file] = window.desk.state.files;
      window.desk.set({ files: [] });
      return new Promise((resolve) => {
        const reader = new FileReader();
        reader.onload = () => resolve({ name: file.name, url: reader.result });
        reader.readAsDataURL(file.blob);
      });
    });
    return { name, bytes: Buffer.from(url.split(',')[1], 'base64') };
  }

  async askForCode(phone) {
    await this.fill({ 'Phone number': phone });
    await this.tap('Send code');
    await this.field('Code').waitFor();
    return lastCodeOf(phone);
  }

  /** Signs in by code. A new user also gives their name. */
  async signIn(phone, name) {
    await this.fill({ Code: await this.askForCode(phone) });
    await this.tap('Sign in');
    if (name) {
      await this.fill({ 'Your name': name });
      await this.tap('Continue');
    }
    await this.role('tab', /Events/).waitFor();
  }

  async signOut() {
    await this.tab('Account');
    await this.tap('Sign out');
    await this.confirm('Sign out');
    await this.button('Send code').waitFor();
  }

  /** From the Events tab to an event's dashboard. */
  async openEvent(name = 'Funeral of') {
    await this.tap(new RegExp(`^${name}`));
    await expect(this.id('total')).not.toHaveText('…', { timeout: 60_000 });
  }

  /** Fills in the Record form and taps Save. */
  async save(name, amount, others) {
    await this.fill({ 'Contributor name': name, Amount: amount, ...others });
    await this.tap('Save');
  }

  /** Loses the signal, records gifts as `[name, amount]`, and returns to the dashboard. */
  async recordOffline(...gifts) {
    await this.setSignal(false);
    await this.tap('Record');
    for (const gift of gifts) {
      await this.save(...gift);
      await expect(this.id('receipt-number')).toHaveText(/^P-[0-9A-F]{8}$/);
      await this.sees('PROVISIONAL');
      await this.tap('Next contribution');
    }
    await this.back();
  }

  /** Waits for the receipt on the screen to get its permanent number. */
  async receiptNumber() {
    await expect(this.id('receipt-number')).toHaveText(RECEIPT_NUMBER, { timeout: 30_000 });
    return this.id('receipt-number').textContent();
  }

  /** On a receipt, takes one way of putting it right, such as Void or Report and re-enter. */
  async putRight(way) {
    await this.tap(/^(Void or correct|A mistake\?)$/);
    await this.page.getByRole('dialog').getByText(way, { exact: true }).click();
  }

  /** Gives the reason that a dialog asks for. */
  async giveReason(reason, button) {
    await this.fill({ Reason: reason });
    await this.confirm(button);
  }
}

module.exports = { FIREBASE, Phone, lastCodeOf, messagesTo };
