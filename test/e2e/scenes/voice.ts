import { defineScene } from '../support/define-scene';
import { expect } from '../support/fixtures';

/** Captures the screen `elapsedMs` after the mic button is pressed, with the clock paused. */
function defineVoiceScene(
  name: string,
  elapsedMs: number,
  previewSettings: Record<string, string> = {},
): void {
  defineScene(name, async ({ app, page, t }) => {
    await page.clock.install();
    await app.open();
    await expect(app.getSongRows().first()).toBeVisible();
    await app.openTab('Search');
    for (const [settingName, value] of Object.entries(previewSettings)) {
      await app.setPreviewSetting(settingName, value);
    }
    await page.clock.pauseAt(Date.now() + 60_000);
    await page.getByRole('button', { name: t('voice.start') }).click();
    await page.clock.runFor(elapsedMs);
  });
}

defineVoiceScene('voice-listening', 1_500, { spokenPhrase: '' });
defineVoiceScene('voice-transcript', 3_200);
defineVoiceScene('voice-long-transcript', 7_800, {
  spokenPhrase: '악동뮤지션 어떻게 이별까지 사랑하겠어 널 사랑하는 거지',
});
defineVoiceScene('voice-no-speech', 9_000, { spokenPhrase: '' });
defineVoiceScene('voice-offline', 1_500, { network: 'offline' });
defineVoiceScene('voice-unavailable', 1_500, { recognizer: 'unavailable' });
defineVoiceScene('voice-service-denied', 1_500, { recognizer: 'service_permission_denied' });
defineVoiceScene('voice-failed', 1_500, { recognizer: 'recognition_failed' });
defineVoiceScene('voice-permission-toast', 1_500, { microphone: 'denied' });
