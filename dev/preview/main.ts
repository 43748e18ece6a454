const PHONE_SIZED_WINDOW_QUERY = '(max-width: 760px), (max-height: 480px)';

const rootElement = document.getElementById('root') as HTMLElement;
const hasSystemBars = new URLSearchParams(location.search).has('systemBars');

if (hasSystemBars || matchMedia(PHONE_SIZED_WINDOW_QUERY).matches) {
  const { mountApp } = await import('./mount-app');
  await mountApp(rootElement, { hasSystemBars });
} else {
  const { mountDeviceFrame } = await import('./mount-device-frame');
  mountDeviceFrame(rootElement);
}

export {};
