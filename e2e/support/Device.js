import { randomUUID } from 'node:crypto';

import { API_URL } from './addresses';

const SKILLED_WORKER_ROUTE = {
  visa: 'Skilled Worker',
  startDate: '2024-01-10',
  expiryDate: '2029-01-10',
  goal: 'Settlement',
};

export const CITIZENSHIP_ROUTE = {
  visa: 'Indefinite leave to remain',
  startDate: '2026-03-10',
  goal: 'Citizenship',
  residenceStartDate: '2021-03-10',
};

/** One phone, driven as its user would drive it. */
export class Device {
  constructor(page) {
    this.page = page;
  }

  /** Screens behind the current one stay mounted, so locators keep to what is visible. */
  getText(text) {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page
      .getByText(text, { exact: true })
      .and(exposedElements)
      .filter({ visible: true });
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  tapButton(name) {
    return this.getControl('button', name).click();
  }

  openTab(name) {
    return this.getControl('tab', name).click();
  }

  goBack() {
    return this.page.getByLabel(/back$/i).filter({ visible: true }).click();
  }

  chooseOption(title) {
    return this.page
      .getByRole('radio')
      .filter({ has: this.page.getByText(title, { exact: true }) })
      .click();
  }

  fillField(label, text) {
    return this.getControl('textbox', label).fill(text);
  }

  async pickDate(label, date) {
    await this.page.getByRole('button', { name: `${label}:` }).click();
    await this.fillField('Date (YYYY-MM-DD)', date);
    await this.tapButton('Done');
  }

  /** Taps the button that opens a picker. files are paths, or { name, mimeType, buffer }. */
  async pickFiles(buttonName, files) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButton(buttonName);
    await (await fileChooser).setFiles(files);
  }

  /** Taps the button that opens the share sheet, and resolves to the file's { fileName, path }. */
  async shareFile(buttonName) {
    const pendingDownload = this.page.waitForEvent('download');
    await this.tapButton(buttonName);
    const download = await pendingDownload;
    return { fileName: download.suggestedFilename(), path: await download.path() };
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Returns the address, which is a new account's by default. */
  async signIn(email = `${randomUUID().slice(0, 8)}@example.com`) {
    await this.fillField('E-mail address', email);
    await this.tapButton('Send code');
    await this.getText('Check your e-mail').waitFor();
    const response = await fetch(`${API_URL}/dev/codes/${email}`);
    await this.fillField('Six-digit code', await response.text());
    await this.getText('Check your e-mail').waitFor({ state: 'hidden' });
    return email;
  }

  async completeOnboarding(route = SKILLED_WORKER_ROUTE) {
    await this.chooseOption('United Kingdom');
    await this.tapButton('Continue');
    await this.chooseOption(route.visa);
    await this.tapButton('Continue');
    await this.pickDate(route.expiryDate ? 'Start date' : 'Date granted', route.startDate);
    if (route.expiryDate) await this.pickDate('Expiry date', route.expiryDate);
    if (route.firstEntryDate) {
      await this.pickDate('First entry to the UK (optional)', route.firstEntryDate);
    }
    await this.tapButton('Continue');
    await this.chooseOption(route.goal);
    if (route.residenceStartDate) {
      await this.pickDate('When did you come to live in the UK?', route.residenceStartDate);
    }
    if (route.hasBritishSpouse) await this.page.getByRole('switch').click();
    await this.tapButton('Build my route');
  }

  /** Starts on any tab and ends on Home. */
  async buyPremium() {
    await this.openTab('More');
    await this.tapButton(/Free plan/);
    await this.tapButton('Continue');
    await this.openTab('Home');
  }

  async getAuthHeaders() {
    const credentials = await this.page.evaluate(() =>
      localStorage.getItem('secure-store/session'),
    );
    return { Authorization: `Bearer ${JSON.parse(credentials).token}` };
  }

  /** Reads the account's records of one type, sorted by id because a sync page is unordered. */
  async fetchServerRecords(type) {
    const headers = await this.getAuthHeaders();
    const { records } = await (await fetch(`${API_URL}/sync`, { headers })).json();
    return records
      .filter((record) => record.type === type)
      .sort((left, right) => left.id.localeCompare(right.id));
  }
}
