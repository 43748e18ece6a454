import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';

import { WebViewVideoPlayer } from '../../src/platform/WebViewVideoPlayer';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PAGE_URL = 'https://api.test/videos/a/player';

function renderPlayer(): jest.Mock {
  const onStatusChange = jest.fn();
  render(<WebViewVideoPlayer pageUrl={PAGE_URL} onStatusChange={onStatusChange} />);
  return onStatusChange;
}

beforeEach(() => {
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(undefined);
});

it('plays the page inline without a user gesture', () => {
  renderPlayer();

  expect(screen.root.props).toMatchObject({
    source: { uri: PAGE_URL },
    mediaPlaybackRequiresUserAction: false,
    allowsInlineMediaPlayback: true,
    allowsFullscreenVideo: true,
  });
});

it('unloads the page in the background only on Android', () => {
  AppState.currentState = 'background';

  renderPlayer();

  expect(screen.toJSON() === null).toBe(Platform.OS === 'android');
});

it('denies media capture', () => {
  renderPlayer();

  expect(screen.root).toHaveProp('mediaCapturePermissionGrantType', 'deny');
});

it('intercepts every origin and new window', () => {
  renderPlayer();

  expect(screen.root.props).toMatchObject({
    originWhitelist: ['*'],
    onOpenWindow: expect.any(Function),
  });
});

it.each([
  { url: PAGE_URL, isTopFrame: true, isAllowed: true },
  { url: 'https://platform.test/embed/a', isTopFrame: false, isAllowed: true },
  { url: 'https://platform.test/watch/a', isTopFrame: true, isAllowed: false },
  { url: 'market://details?id=platform', isTopFrame: true, isAllowed: false },
])(
  'answers $isAllowed to loading $url with isTopFrame=$isTopFrame',
  ({ isAllowed, ...request }) => {
    renderPlayer();

    expect(screen.root.props.onShouldStartLoadWithRequest(request)).toBe(isAllowed);
  },
);

it.each([
  {
    url: 'https://platform.test/watch/a',
    isTopFrame: true,
    navigationType: 'other',
    isOpened: true,
  },
  {
    url: 'https://platform.test/watch/a',
    isTopFrame: false,
    navigationType: 'click',
    isOpened: true,
  },
  {
    url: 'https://platform.test/embed/a',
    isTopFrame: false,
    navigationType: 'other',
    isOpened: false,
  },
  {
    url: 'market://details?id=platform',
    isTopFrame: true,
    navigationType: 'click',
    isOpened: false,
  },
])(
  'has isOpened=$isOpened for a $navigationType navigation to $url',
  ({ isOpened, ...request }) => {
    renderPlayer();

    screen.root.props.onShouldStartLoadWithRequest(request);

    expect(jest.mocked(Linking.openURL).mock.calls).toEqual(isOpened ? [[request.url]] : []);
  },
);

it.each([
  ['https://platform.test/watch/a', true],
  ['http://platform.test/watch/a', false],
  ['tel:0000', false],
])('for a new window with %s has isOpened=%s', (targetUrl, isOpened) => {
  renderPlayer();

  fireEvent(screen.root, 'openWindow', { nativeEvent: { targetUrl } });

  expect(jest.mocked(Linking.openURL).mock.calls).toEqual(isOpened ? [[targetUrl]] : []);
});

it('allows the page under the canonical form of its URL', () => {
  render(
    <WebViewVideoPlayer
      pageUrl="https://API.test:443/videos/a/player"
      onStatusChange={jest.fn()}
    />,
  );

  expect(screen.root.props.onShouldStartLoadWithRequest({ url: PAGE_URL, isTopFrame: true })).toBe(
    true,
  );
});

it.each(['ready', 'unavailable', 'failed'])("reports the page's %s message", data => {
  const onStatusChange = renderPlayer();

  fireEvent(screen.root, 'message', { nativeEvent: { data } });

  expect(onStatusChange.mock.calls).toEqual([[data]]);
});

it('reports the end of the video', () => {
  const onEnded = jest.fn();
  render(<WebViewVideoPlayer pageUrl={PAGE_URL} onStatusChange={jest.fn()} onEnded={onEnded} />);

  fireEvent(screen.root, 'message', { nativeEvent: { data: 'ended' } });

  expect(onEnded).toHaveBeenCalledTimes(1);
});

it('ignores an unknown message', () => {
  const onStatusChange = renderPlayer();

  fireEvent(screen.root, 'message', { nativeEvent: { data: '{"event":"other"}' } });

  expect(onStatusChange).not.toHaveBeenCalled();
});

it.each(['error', 'httpError'])('reports the %s event as a load failure', eventName => {
  const onStatusChange = renderPlayer();

  fireEvent(screen.root, eventName);

  expect(onStatusChange.mock.calls).toEqual([['failed']]);
});

it.each(['renderProcessGone', 'contentProcessDidTerminate'])('remounts after %s', eventName => {
  renderPlayer();
  const crashedWebView = screen.root;

  fireEvent(crashedWebView, eventName);

  expect(screen.root).not.toBe(crashedWebView);
});

it('reports a failure when the renderer crashes a third time', () => {
  const onStatusChange = renderPlayer();

  fireEvent(screen.root, 'renderProcessGone');
  fireEvent(screen.root, 'renderProcessGone');
  fireEvent(screen.root, 'renderProcessGone');

  expect(onStatusChange.mock.calls).toEqual([['loading'], ['loading'], ['failed']]);
});
