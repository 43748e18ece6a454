body {
  margin: 0;
  background: radial-gradient(circle at 40% 30%, #37322b, #211e1b 70%);
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 56px;
  height: 100vh;
}

.device-frame {
  flex: none;
  overflow: clip;
  border-radius: 46px;
  background: #12100d;
  box-shadow:
    0 0 0 9px #050403,
    0 0 0 11px #57504a,
    0 30px 80px rgb(0 0 0 / 60%);
}

.device-frame iframe {
  display: block;
  border: 0;
  transform-origin: top left;
}
