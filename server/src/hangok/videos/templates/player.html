<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hangok</title>
    <style nonce="{{ nonce }}">
      /* The app's thumbnail shows through the page until the player has loaded. */
      html,
      body,
      iframe {
        display: block;
        width: 100%;
        height: 100%;
        margin: 0;
        border: 0;
      }
      .loaded {
        background: #000;
      }
    </style>
  </head>
  <body>
    {# Platforms refuse an embed without a Referer. The app opens pop-ups and links outside itself. #}
    <iframe
      title="Video"
      allow="autoplay {{ origins }}; encrypted-media {{ origins }}; fullscreen {{ origins }}"
      referrerpolicy="strict-origin-when-cross-origin"
      sandbox="allow-scripts allow-same-origin allow-presentation allow-popups allow-popups-to-escape-sandbox allow-top-navigation-by-user-activation"
    ></iframe>
    <script nonce="{{ nonce }}">
      const config = {{ script_config | tojson }};
      {% include "player.js" %}
    </script>
  </body>
</html>
