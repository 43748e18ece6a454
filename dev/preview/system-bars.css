body {
  --inset-top: 47px;
  --inset-side: 0px;
  --inset-bottom: 34px;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body:has(.system-bars) > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) var(--inset-side) var(--inset-bottom) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  color: #f4efe6;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  box-sizing: border-box;
  height: var(--inset-top);
  padding: 8px 30px 0 40px;
  font: 16px 'Pretendard-Bold';
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

@media (orientation: landscape) {
  body {
    --inset-top: 0px;
    --inset-side: 47px;
    --inset-bottom: 21px;
  }

  .status-bar {
    display: none;
  }
}

/* A phone 320 pt wide has a home button and a 20 pt status bar. */
@media (max-width: 320px) {
  body {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .status-bar {
    padding: 2px 10px 0;
    font-size: 12px;
  }

  .home-indicator {
    display: none;
  }
}
