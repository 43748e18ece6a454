import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import { useIsForeground } from '../services/device-status';
import { isPlayerPageMessage, type VideoPlayerProps } from '../services/video-player';

const MAX_REMOUNT_COUNT = 2;

// WebView opens a URL outside originWhitelist in another app, without asking
// onShouldStartLoadWithRequest.
const ALL_ORIGINS = ['*'];

/** iOS also asks about the initial load, with a lowercase host and without a default port. */
function normalizeUrl(url: string): string {
  return url.toLowerCase().replace(/:(80|443)\//, '/');
}

export function WebViewVideoPlayer({ pageUrl, onStatusChange }: VideoPlayerProps): ReactNode {
  const [remountCount, setRemountCount] = useState(0);
  const isForeground = useIsForeground();

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    if (isPlayerPageMessage(nativeEvent.data)) {
      onStatusChange(nativeEvent.data);
    }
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
      onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
        !isTopFrame || normalizeUrl(url) === normalizeUrl(pageUrl)
      }
      // Without this handler, iOS loads a link that targets a new window over the player.
      onOpenWindow={() => undefined}
      onMessage={handleMessage}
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
