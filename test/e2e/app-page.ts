import { expect } from '@playwright/test';

/** One user's browser tab. Its locators ignore the screens that navigation keeps mounted but hidden. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  /** The last match is the open dialog's, when both it and the screen have such a button. */
  getButton(name) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getField(label) {
    return this.page
      .locator('input, textarea')
      .and(this.page.getByLabel(label, { exact: true }))
      .filter({ visible: true });
  }

  async pressButtons(...names) {
    for (const name of names) await this.getButton(name).click();
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(value);
  }

  /** Opens a dialog, fills it, submits it and waits for it to close. */
  async submitDialog(openButton, valuesByLabel, submitButton = openButton) {
    const dialog = this.page.getByRole('dialog');
    await this.pressButtons(openButton);
    await this.fillFields(valuesByLabel);
    await dialog.getByRole('button', { name: submitButton, exact: true }).click();
    await expect(dialog).toBeHidden();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  selectChoice(name) {
    return this.page.getByRole('radio', { name }).click();
  }

  async chooseFile(file) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButtons('Files'),
    ]);
    await chooser.setFiles({
      name: file.name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(await file.arrayBuffer()),
    });
  }

  async expectTexts(...texts) {
    for (const text of texts) await expect(this.getText(text)).toBeVisible();
  }
}
