.panel {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 12px;
  width: 320px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  scrollbar-width: thin;
  color: #c4b9a5;
  font: 13px/1.45 'Pretendard-Medium';
}

.panel h1 {
  margin: 0 0 4px;
  color: #f4efe6;
  font: 28px 'Pretendard-ExtraBold';
}

.panel :is(h1 span, a) {
  color: #ffa028;
}

.panel h2 {
  margin: 0;
  font: 12px 'Pretendard-ExtraBold';
  letter-spacing: 1px;
  text-transform: uppercase;
}

.panel :is(p, pre) {
  margin: 0;
  font: inherit;
  white-space: pre-wrap;
}

.panel-section {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  border: 1px solid rgb(255 240 220 / 8%);
  border-radius: 20px;
  background: #1e1a15;
}

.panel :is(button, input, select, textarea) {
  padding: 7px 10px;
  border: 0;
  border-radius: 10px;
  background: #2e2822;
  color: #f4efe6;
  font: 13px 'Pretendard-Bold';
}

.panel button {
  cursor: pointer;
}

.panel button[aria-pressed='true'] {
  background: #ffa028;
  color: #241705;
}

.setting-control {
  display: grid;
  grid-template-columns: 80px minmax(0, 1fr);
  align-items: baseline;
  gap: 8px;
}

.setting-options {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.setting-options button {
  flex: 1;
  white-space: nowrap;
}
