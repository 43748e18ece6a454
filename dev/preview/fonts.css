@font-face {
  font-family: 'Pretendard-Medium';
  src: url('pretendard/dist/public/static/Pretendard-Medium.otf');
}

@font-face {
  font-family: 'Pretendard-Bold';
  src: url('pretendard/dist/public/static/Pretendard-Bold.otf');
}

@font-face {
  font-family: 'Pretendard-ExtraBold';
  font-weight: 800;
  src: url('pretendard/dist/public/static/Pretendard-ExtraBold.otf');
}
