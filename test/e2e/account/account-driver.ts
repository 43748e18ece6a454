import { randomInt } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Operates the account section of Settings as a user with an address of their own. */
export class AccountDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
    readonly email = `kim${randomInt(1_000_000)}@example.com`,
  ) {}

  getCodeField(): Locator {
    return this.page.getByLabel(this.t('account.signIn.codeLabel'));
  }

  pressRow(name: string): Promise<void> {
    return this.page.getByRole('button').getByText(name, { exact: true }).click();
  }

  pressSheetButton(name: string): Promise<void> {
    return this.page.getByTestId('sheet').getByRole('button', { name, exact: true }).click();
  }

  /** Returns the latest code that the dev server's SMTP inbox received for this user. */
  async readMailedCode(): Promise<string> {
    const response = await this.page.request.get('/api/dev/inbox', {
      params: { recipient: this.email },
    });
    const [{ code }] = await response.json();
    return code;
  }

  async submitEmail(email = this.email): Promise<void> {
    await this.page.getByLabel(this.t('account.signIn.emailLabel'), { exact: true }).fill(email);
    await this.pressSheetButton(this.t('account.signIn.sendCode'));
  }

  async completeSignIn(): Promise<void> {
    await this.submitEmail();
    await expect(this.getCodeField()).toBeFocused();
    await this.getCodeField().fill(await this.readMailedCode());
    await expect(this.getCodeField()).toBeHidden();
  }

  async signIn(): Promise<void> {
    await this.pressRow(this.t('account.signIn.action'));
    await this.completeSignIn();
  }

  /** Sends the app to the background and back, which starts an automatic backup without its delay. */
  async leaveAndReturn(): Promise<void> {
    const request = this.page.waitForRequest('**/api/backup/meta');
    await this.setVisibility('hidden');
    await request;
    await this.setVisibility('visible');
  }

  private setVisibility(state: DocumentVisibilityState): Promise<void> {
    return this.page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }

  async uploadFromOtherPhone(backup: object): Promise<void> {
    const { email, page } = this;
    await page.request.post('/api/auth/request', { data: { email } });
    const verification = await page.request.post('/api/auth/verify', {
      data: { email, code: await this.readMailedCode() },
    });
    const headers = { Authorization: `Bearer ${(await verification.json()).token}` };
    await expect(await page.request.put('/api/backup', { headers, data: backup })).toBeOK();
  }

  async uploadBackup(): Promise<void> {
    const upload = this.page.waitForResponse(response => response.request().method() === 'PUT');
    await this.pressRow(this.t('account.backup.action'));
    await upload;
    await expect(this.page.getByText(this.t('account.backup.running'))).toBeHidden();
  }
}
