import { type JSHandle, type Locator, type Page } from '@playwright/test';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { TFunction } from 'i18next';

import { PREVIEW_SETTING_KEY_PREFIX } from '../../../dev/preview/preview-setting';
import {
  DEFAULT_SETTINGS,
  SETTINGS_FORMAT,
  SETTINGS_KEY,
  type Settings,
  type TextScale,
} from '../../../src/settings/settings';
import { serializeDocument } from '../../../src/storage/stored-document';

type TabName = 'Charts' | 'Search' | 'Favorites' | 'Settings';
type Orientation = 'portrait' | 'landscape';

interface OpenOptions {
  /** Values of `createPreviewSetting` by name, such as `{ network: 'offline' }`. */
  previewSettings?: Record<string, string>;
  settings?: Partial<Settings>;
  storageEntries?: Record<string, string>;
}

/** A row shows its title with the word spacing of the song's other listings: `밤 편지` for `밤편지`. */
function createSpacingPattern(text: string): RegExp {
  const characters = Array.from(text.replace(/ /g, ''), character =>
    character.replace(/\p{P}|\p{S}/u, '.'),
  );
  return new RegExp(characters.join(' ?'), 'i');
}

/** Operates the app in the browser preview as its user would. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
    private readonly textScale: TextScale,
  ) {}

  /** Launches a new installation. */
  async open(options: OpenOptions = {}): Promise<void> {
    await this.terminate();
    for (const [name, value] of Object.entries(options.previewSettings ?? {})) {
      await this.setPreviewSetting(name, value);
    }
    const settings = { ...DEFAULT_SETTINGS, textScale: this.textScale, ...options.settings };
    const storageHandle = await this.getStorageHandle();
    await storageHandle.evaluate((storage, entries) => storage.setMany(entries), {
      [SETTINGS_KEY]: serializeDocument(SETTINGS_FORMAT, settings),
      ...options.storageEntries,
    });
    await this.launch();
  }

  async restart(): Promise<void> {
    // IndexedDB orders transactions, so a read completes after the app's running write. The second
    // read waits for the write that the app queued behind it.
    const storageHandle = await this.getStorageHandle();
    await storageHandle.evaluate(storage => storage.getAllKeys().then(() => storage.getAllKeys()));
    await this.launch();
  }

  /** Clears the app's storage and launches it again. Preview settings remain. */
  async deleteAppData(): Promise<void> {
    await this.terminate();
    const storageHandle = await this.getStorageHandle();
    await storageHandle.evaluate(storage => storage.clear());
    await this.launch();
  }

  async setPreviewSetting(name: string, value: string): Promise<void> {
    await this.page.evaluate(
      ({ key, newValue }) => {
        localStorage.setItem(key, newValue);
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: PREVIEW_SETTING_KEY_PREFIX + name, newValue: value },
    );
  }

  getPreviewSetting(name: string): Promise<string | null> {
    return this.page.evaluate(key => localStorage.getItem(key), PREVIEW_SETTING_KEY_PREFIX + name);
  }

  goOffline(): Promise<void> {
    return this.setPreviewSetting('network', 'offline');
  }

  goOnline(): Promise<void> {
    return this.setPreviewSetting('network', 'online');
  }

  async rotateTo(orientation: Orientation): Promise<void> {
    const { width, height } = this.page.viewportSize()!;
    const currentOrientation = width > height ? 'landscape' : 'portrait';
    if (orientation !== currentOrientation) {
      await this.page.setViewportSize({ width: height, height: width });
    }
  }

  openTab(tabName: TabName): Promise<void> {
    return this.getTab(tabName).click();
  }

  async searchSongs(query: string): Promise<void> {
    await this.openTab('Search');
    await this.page.getByLabel(this.t('search.fieldLabel'), { exact: true }).fill(query);
  }

  /** Returns the song rows of the current screen whose label contains `text`, spaces aside. */
  getSongRows(text: string | RegExp = /./): Locator {
    const machineNumber = this.page.getByTestId('machine-number');
    const name = typeof text === 'string' ? createSpacingPattern(text) : text;
    return this.page.getByRole('button', { name }).filter({ has: machineNumber });
  }

  /** Searches for `title` and opens the first result. */
  async openSong(title: string): Promise<void> {
    await this.searchSongs(title);
    await this.getSongRows(title).first().click();
  }

  /** Opens the song actions of the first row whose label contains `title`. */
  openSongActions(title: string): Promise<void> {
    return this.getSongRows(title).first().locator('..').getByTestId('song-menu').click();
  }

  openQueue(): Promise<void> {
    return this.page.getByRole('button').and(this.page.getByTestId('queue-button')).click();
  }

  pressButton(name: string): Promise<void> {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  private getTab(tabName: TabName): Locator {
    return this.page.getByRole('tab', { name: this.t(`common.tabs.${tabName}`), exact: true });
  }

  private async launch(): Promise<void> {
    await this.page.goto('/?systemBars');
    await this.page.getByRole('heading').first().waitFor();
  }

  private async terminate(): Promise<void> {
    await this.page.goto('/?terminated');
  }

  private getStorageHandle(): Promise<JSHandle<AsyncStorage>> {
    return this.page.evaluateHandle<AsyncStorage>('window.previewStorage');
  }
}
