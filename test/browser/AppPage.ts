import { expect } from '@playwright/test';

/** The steps that the browser tests share. The interface must be in English. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  async open(path = '/', query = 'student=onboarded') {
    await this.page.goto(`${path}?${query}`);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** Sets the fakes' state for the next page load, as the dev panel does. */
  async presetControls(values) {
    await this.page.addInitScript(json => {
      if (location.href !== 'about:blank') {
        localStorage['dev-controls'] ??= json;
      }
    }, JSON.stringify(values));
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  get adBanner() {
    return this.page.getByRole('complementary', { name: 'Advertisement' });
  }

  async pressButtons(...names) {
    for (const name of names) {
      await this.getButton(name).click();
    }
  }

  async selectTab(name) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async selectOption(groupName, name) {
    await this.page
      .getByRole('radiogroup', { name: groupName, exact: true })
      .getByRole('radio', { name, exact: true })
      .click();
  }

  async typeAnswer(fieldName, text) {
    await this.getField(fieldName).fill(text);
    await expect(this.getText('Saved').first()).toBeVisible();
  }

  async scoreAndRate(points, ratingName) {
    await this.pressButtons('Show explanation');
    await this.getField('Whole task').fill(String(points));
    await this.pressButtons(new RegExp(`^${ratingName} `));
  }

  async chooseSimulation(subjectName, length) {
    await this.selectTab('Simulation');
    await this.selectOption('Subject', subjectName);
    await this.selectOption('Length', length);
  }

  async startSimulation(subjectName, length) {
    await this.chooseSimulation(subjectName, length);
    await this.pressButtons('Start simulation');
    await this.page.getByRole('timer').waitFor();
  }

  /** Sits the small pack's history run of two 20-point tasks, up to and including "Finish". */
  async finishHistorySimulation(firstPoints, secondPoints) {
    await this.startSimulation('History', '1 h');
    await this.pressButtons('Submit', 'Submit answers');
    await this.getField('Whole task').fill(String(firstPoints));
    await this.pressButtons('Next to score');
    await this.getField('Whole task').fill(String(secondPoints));
    await this.pressButtons('Finish');
  }

  /** Waits until the stored rows contain `text`, so that a reload does not cut a save short. */
  async waitUntilStored(text, { isPresent = true } = {}) {
    const readRows = () =>
      this.page.evaluate(async () => {
        const settle = request =>
          new Promise(resolve => {
            request.onsuccess = () => resolve(request.result);
          });
        const database = await settle(indexedDB.open('valkolakki'));
        const [storeName] = database.objectStoreNames;
        const rows = await settle(database.transaction(storeName).objectStore(storeName).getAll());
        database.close();
        return rows.join('\n');
      });
    await expect.poll(async () => (await readRows()).includes(text)).toBe(isPresent);
  }
}
