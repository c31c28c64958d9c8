import { expect, type Page } from '@playwright/test';
import type { Language } from '../../src/domain/language';
import type { Settings } from '../../src/domain/settings';
import { MESSAGES } from '../../src/i18n/messages';
import { solveGateQuestion } from '../../test/drivers/gate-answer';

/** Operates the browser preview as a user does, by accessible names. */
export class PreviewDriver {
  constructor(
    readonly page: Page,
    public language: Language = 'en',
  ) {}

  get messages() {
    return MESSAGES[this.language];
  }

  get shownWord() {
    return this.page.getByTestId('card-word');
  }

  /** Stores `values` as JSON, then opens Home. */
  async launch(settings: Partial<Settings> = {}, values: Record<string, unknown> = {}) {
    await this.page.goto('/metadata.json');
    await this.page.evaluate(
      (entries) => {
        for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
      },
      Object.entries({ settings: { language: this.language, ...settings }, ...values }),
    );
    await this.openHome();
  }

  async openHome() {
    await this.page.goto('/');
    await expect(this.getButton(this.messages.home.parentSettings)).toBeVisible();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async press(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async pressInDialog(name: string) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async selectOption(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async goBack(screenCount = 1) {
    for (let count = 0; count < screenCount; count += 1)
      await this.press(this.messages.common.back);
  }

  async answerGate(answer: string) {
    for (const digit of answer) await this.press(digit);
    await this.press(this.messages.gate.confirm);
  }

  async passGate() {
    const question = await this.page.getByTestId('gate-question').innerText();
    await this.answerGate(solveGateQuestion(question));
  }

  async openSettings() {
    await this.press(this.messages.home.parentSettings);
    await this.passGate();
  }

  /** Swipes, and waits until the flip has ended. */
  async swipe(direction: 'left' | 'right') {
    const { width, height } = this.page.viewportSize()!;
    const { mouse } = this.page;
    await expect(this.shownWord).toBeVisible();
    await mouse.move(width / 2, height / 2);
    await mouse.down();
    await mouse.move(width / 2 + (direction === 'left' ? -100 : 100), height / 2, { steps: 4 });
    await mouse.up();
    await this.page.waitForTimeout(300);
  }

  async tapCard() {
    await this.page.getByTestId('card').tap();
  }

  async recordVoice(durationMs: number) {
    await this.press(this.messages.recorder.record);
    await expect(this.getButton(this.messages.common.stop)).toBeVisible();
    await this.page.waitForTimeout(durationMs);
    await this.press(this.messages.common.stop);
    await expect(this.getButton(this.messages.recorder.record)).toBeEnabled();
  }

  async pickPhoto(buttonName: string, buffer: Buffer, mimeType = 'image/jpeg') {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press(buttonName);
    await (await fileChooser).setFiles({ name: 'photo', mimeType, buffer });
  }
}
