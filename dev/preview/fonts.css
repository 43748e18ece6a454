@font-face {
  font-family: 'Pretendard-Medium';
  src: url('pretendard/dist/web/static/woff2/Pretendard-Medium.woff2') format('woff2');
}

@font-face {
  font-family: 'Pretendard-Bold';
  src: url('pretendard/dist/web/static/woff2/Pretendard-Bold.woff2') format('woff2');
}

@font-face {
  font-family: 'Pretendard-ExtraBold';
  font-weight: 800;
  src: url('pretendard/dist/web/static/woff2/Pretendard-ExtraBold.woff2') format('woff2');
}
