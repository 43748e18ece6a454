<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <title>재생할 수 없는 영상</title>
    <link rel="stylesheet" href="../static/player.css" />
  </head>
  <body>
    <p>소유자가 다른 사이트에서의 재생을 허용하지 않았어요.</p>
    <script>
      window.addEventListener('message', ({ data, source }) => {
        if (data.command === 'subscribe') {
          source.postMessage({ error: 'embedding_disabled' }, '*');
          source.postMessage({ state: 'stopped' }, '*');
        }
      });
    </script>
  </body>
</html>
