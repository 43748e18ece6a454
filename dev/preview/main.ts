import { previewStorage } from './stand-ins/storage';

const PHONE_SIZED_WINDOW_QUERY = '(max-width: 760px), (max-height: 480px)';

const parameters = new URLSearchParams(location.search);

async function mountPreview(rootElement: HTMLElement): Promise<void> {
  const hasSystemBars = parameters.has('systemBars');
  if (hasSystemBars || matchMedia(PHONE_SIZED_WINDOW_QUERY).matches) {
    const { mountApp } = await import('./mount-app');
    await mountApp(rootElement, { hasSystemBars });
  } else {
    const { mountDeviceFrame } = await import('./mount-device-frame');
    mountDeviceFrame(rootElement);
  }
}

// End-to-end tests open `?terminated` to edit the storage while the app is not running.
Object.assign(window, { previewStorage });
if (!parameters.has('terminated')) {
  mountPreview(document.getElementById('root') as HTMLElement);
}
