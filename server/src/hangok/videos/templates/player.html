<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hangok</title>
    <style nonce="{{ nonce }}">
      html,
      body,
      iframe {
        display: block;
        width: 100%;
        height: 100%;
        margin: 0;
        border: 0;
        background: #000;
      }
    </style>
  </head>
  <body>
    {# Platforms refuse an embed without a Referer. The sandbox blocks pop-ups and top navigation. #}
    <iframe
      title="Video"
      allow="autoplay; encrypted-media; fullscreen"
      referrerpolicy="strict-origin-when-cross-origin"
      sandbox="allow-scripts allow-same-origin allow-presentation"
    ></iframe>
    <script nonce="{{ nonce }}">
      const SUBSCRIBE_INTERVAL_MS = 250;
      const embedUrl = new URL({{ embed_url | tojson }});
      const subscribeMessages = {{ subscribe_messages | tojson }};
      const unavailablePattern = {{ unavailable_pattern | tojson }};
      const frame = document.querySelector('iframe');
      let hasReportedStatus = false;

      function reportStatus(status) {
        hasReportedStatus = true;
        window.ReactNativeWebView.postMessage(status);
      }

      // A player keeps sending other messages after its error, and those must not cancel it.
      function reportReady() {
        if (!hasReportedStatus) {
          reportStatus('ready');
        }
      }

      // A player can attach its listener after the load event, so this repeats until it answers.
      function subscribeToPlayer() {
        for (const message of subscribeMessages) {
          frame.contentWindow.postMessage(message, embedUrl.origin);
        }
        if (!hasReportedStatus) {
          setTimeout(subscribeToPlayer, SUBSCRIBE_INTERVAL_MS);
        }
      }

      function handleMessage({ source, origin, data }) {
        if (source !== frame.contentWindow || origin !== embedUrl.origin) {
          return;
        }
        const text = typeof data === 'string' ? data : JSON.stringify(data);
        if (unavailablePattern !== null && new RegExp(unavailablePattern).test(text)) {
          reportStatus('unavailable');
        } else {
          reportReady();
        }
      }

      window.addEventListener('message', handleMessage);
      frame.addEventListener('load', subscribeMessages.length > 0 ? subscribeToPlayer : reportReady);
      frame.src = embedUrl.href;
    </script>
  </body>
</html>
