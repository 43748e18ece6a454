import type { TestEnvironment } from '../../support/create-test-environment';
import { openTab, pressButton } from '../../support/render-app';

export async function openPasteScreen(): Promise<void> {
  await openTab('Favorites');
  await pressButton(/^Paste a list,/);
}

/** Pastes `text` from the clipboard, in English. */
export async function pasteList({ services }: TestEnvironment, text: string): Promise<void> {
  services.clipboard.writeText(text);
  await openPasteScreen();
  await pressButton('Paste from clipboard');
}
