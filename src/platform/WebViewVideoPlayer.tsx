import { useState, type ReactNode } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';

import { logError } from '../logging/logger';
import { useIsForeground } from '../services/device-status';
import { dispatchPlayerMessage, type VideoPlayerProps } from '../services/video-player';

type LoadRequest = Parameters<NonNullable<WebViewProps['onShouldStartLoadWithRequest']>>[0];

const MAX_REMOUNT_COUNT = 2;

// WebView opens a URL outside originWhitelist in another app, without asking
// onShouldStartLoadWithRequest.
const ALL_ORIGINS = ['*'];

/** iOS also asks about the initial load, with a lowercase host and without a default port. */
function normalizeUrl(url: string): string {
  return url.toLowerCase().replace(/:(80|443)\//, '/');
}

/** Another scheme could start any installed app, so only HTTPS links are opened. */
function openOutsideApp(url: string): void {
  if (url.startsWith('https://')) {
    Linking.openURL(url).catch(logError);
  }
}

export function WebViewVideoPlayer({
  pageUrl,
  onStatusChange,
  onEnded,
}: VideoPlayerProps): ReactNode {
  const [remountCount, setRemountCount] = useState(0);
  const isForeground = useIsForeground();

  function handleLoadRequest({ url, isTopFrame, navigationType }: LoadRequest): boolean {
    const isLink = isTopFrame
      ? normalizeUrl(url) !== normalizeUrl(pageUrl)
      : navigationType === 'click';
    if (isLink) {
      openOutsideApp(url);
    }
    return !isLink;
  }

  // A WebView whose renderer process ended cannot load again.
  function handleRendererExit(): void {
    if (remountCount === MAX_REMOUNT_COUNT) {
      onStatusChange('failed');
      return;
    }
    setRemountCount(remountCount + 1);
    onStatusChange('loading');
  }

  // Android does not pause a WebView with the app, so its audio would continue in the background.
  if (Platform.OS === 'android' && !isForeground) {
    return null;
  }
  return (
    <WebView
      key={remountCount}
      source={{ uri: pageUrl }}
      style={styles.webView}
      mediaPlaybackRequiresUserAction={false}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaCapturePermissionGrantType="deny"
      scrollEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleLoadRequest}
      onOpenWindow={({ nativeEvent }) => openOutsideApp(nativeEvent.targetUrl)}
      onMessage={({ nativeEvent }) =>
        dispatchPlayerMessage(nativeEvent.data, { onStatusChange, onEnded })
      }
      onError={() => onStatusChange('failed')}
      onHttpError={() => onStatusChange('failed')}
      onRenderProcessGone={handleRendererExit}
      onContentProcessDidTerminate={handleRendererExit}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
