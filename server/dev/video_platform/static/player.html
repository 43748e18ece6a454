<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>아리랑</title>
    <link rel="stylesheet" href="../static/player.css" />
    <script type="module" src="../static/player.js"></script>
  </head>
  <body>
    <main>
      <img id="backdrop" alt="" />
      <h1>아리랑 <small>경기 민요</small></h1>
      <div id="lyrics"></div>
      <progress aria-label="재생 위치" value="0"></progress>
      <button aria-label="재생" aria-pressed="false"></button>
      <a href="../terms" target="_blank">Arirang Video</a>
    </main>
  </body>
</html>
