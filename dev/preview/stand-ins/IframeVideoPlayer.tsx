import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { dispatchPlayerMessage, type VideoPlayerProps } from '../../../src/services/video-player';
import { fetchWhileOnline } from './network';

// A WebView injects this object. An iframe cannot, so the page is downloaded and edited instead.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: message => parent.postMessage(message, '*') };
</script>`;

const IFRAME_STYLE = { width: '100%', height: '100%', border: 0 };

async function downloadPage(pageUrl: string): Promise<string> {
  const response = await fetchWhileOnline(pageUrl);
  if (!response.ok) {
    throw new Error(`GET ${pageUrl} returned status=${response.status}`);
  }
  return (await response.text()).replace(
    '<head>',
    `<head><base href="${pageUrl}">${BRIDGE_SCRIPT}`,
  );
}

export function IframeVideoPlayer({ pageUrl, ...listener }: VideoPlayerProps): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string>();
  const dispatchMessage = useEffectEvent((message: unknown) =>
    dispatchPlayerMessage(message, listener),
  );

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent): void {
      if (source === iframeRef.current?.contentWindow) {
        dispatchMessage(data);
      }
    }
    window.addEventListener('message', handleMessage);
    downloadPage(pageUrl).then(setHtml, () => dispatchMessage('failed'));
    return () => window.removeEventListener('message', handleMessage);
  }, [pageUrl]);

  return (
    html && (
      <iframe
        ref={iframeRef}
        title="Video player"
        srcDoc={html}
        allow="autoplay *; fullscreen *"
        style={IFRAME_STYLE}
      />
    )
  );
}
