import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.openTab('Search');
});

test('acceptance 6: denying the microphone shows a toast, and text search still works', async ({
  app,
  page,
}) => {
  await app.setPreviewSetting('microphone', 'denied');

  await page.getByRole('button', { name: 'Search by voice' }).click();

  await expect(page.getByText('Voice search needs microphone access')).toBeVisible();
  await app.searchSongs('사랑했지만');
  await expect(app.getSongRows('사랑했지만').first()).toBeVisible();
});

test('listens once the microphone is allowed through the link in the toast', async ({
  app,
  page,
}) => {
  await app.setPreviewSetting('microphone', 'denied');
  await page.getByRole('button', { name: 'Search by voice' }).click();

  await page.getByRole('button', { name: 'Open settings' }).click();
  await page.getByRole('button', { name: 'Search by voice' }).click();

  await expect(page.getByRole('heading', { name: 'Listening' })).toBeVisible();
});

test('shows the live transcript, then searches for it after the silence', async ({ app, page }) => {
  await page.getByRole('button', { name: 'Search by voice' }).click();

  await expect(page.getByTestId('sheet')).toContainText('아이유');
  await expect(page.getByTestId('sheet')).toBeHidden();
  await expect(page.getByRole('searchbox')).toHaveValue('아이유 밤편지');
  await expect(app.getSongRows('밤편지').first()).toBeVisible();
});

test('keeps the typed query when listening is cancelled', async ({ app, page }) => {
  await app.setPreviewSetting('spokenPhrase', '');
  await app.searchSongs('김광석');
  await page.getByRole('button', { name: 'Search by voice' }).click();

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByTestId('sheet')).toBeHidden();
  await expect(page.getByRole('searchbox')).toHaveValue('김광석');
});

test('listens again after hearing nothing', async ({ app, page }) => {
  await app.setPreviewSetting('spokenPhrase', '');
  await page.getByRole('button', { name: 'Search by voice' }).click();
  await expect(page.getByText("Didn't catch that")).toBeVisible();
  await app.setPreviewSetting('spokenPhrase', '사랑했지만');

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(app.getSongRows('사랑했지만').first()).toBeVisible();
});

test('explains that the recognizer needs a connection', async ({ app, page }) => {
  await app.searchSongs('김광석');
  await expect(app.getSongRows('김광석').first()).toBeVisible();
  await app.goOffline();

  await page.getByRole('button', { name: 'Search by voice' }).click();

  await expect(page.getByText('Voice search needs a connection')).toBeVisible();
});

test('explains that the phone has no recognizer', async ({ app, page }) => {
  await app.setPreviewSetting('recognizer', 'unavailable');

  await page.getByRole('button', { name: 'Search by voice' }).click();

  await expect(page.getByText("Voice search isn't available")).toBeVisible();
});
