import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { setErrorListener } from '../../src/logging/logger';
import './app.css';
import { createPreviewServices } from './create-preview-services';
import { languageSetting } from './device-settings';
import { installMeasureLayoutStandIn } from './stand-ins/measure-layout';
import { SystemBars } from './SystemBars';

export async function mountApp(
  rootElement: HTMLElement,
  { hasSystemBars }: { hasSystemBars: boolean },
): Promise<void> {
  // A phone has its fonts before the first layout.
  await Promise.all(Array.from(document.fonts, font => font.load()));
  installMeasureLayoutStandIn();
  // A console warning would fail the end-to-end tests that cause an error on purpose.
  setErrorListener(console.info);
  // A phone restarts the app when the device language changes.
  languageSetting.subscribe(() => location.reload());
  document.documentElement.lang = languageSetting.getValue();

  createRoot(rootElement).render(
    <>
      <App services={createPreviewServices()} />
      {hasSystemBars && <SystemBars />}
    </>,
  );
}
