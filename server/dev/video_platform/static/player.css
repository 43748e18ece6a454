body {
  display: grid;
  place-items: center;
  height: 100vh;
  margin: 0;
  overflow: hidden;
  background: #000;
  color: #fff;
  font-family: Pretendard, 'Apple SD Gothic Neo', 'Noto Sans CJK KR', sans-serif;
}

/* The stage is 16:9, or wider to fill a phone in landscape. --unit is 1% of the 16:9 width. */
main {
  --unit: min(1vw, 1.7778vh);
  position: relative;
  width: 100vw;
  height: min(100vh, 56.25vw);
  overflow: hidden;
}

main > * {
  position: absolute;
}

#backdrop {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

h1 {
  top: 6%;
  left: 50%;
  margin: 0;
  padding: 0.3em 0.9em;
  transform: translateX(-50%);
  border-radius: 1em;
  background: rgb(0 0 0 / 35%);
  font-size: calc(2.8 * var(--unit));
}

h1 small {
  font-weight: 500;
  opacity: 0.8;
}

#lyrics {
  inset: auto 8% 10%;
  font-size: calc(5.8 * var(--unit));
  font-weight: 800;
  line-height: 1.35;
  filter: drop-shadow(0 0.05em 0.1em rgb(0 0 0 / 80%));
}

#lyrics p {
  margin: 0;
  white-space: pre;
}

#lyrics p:nth-child(even) {
  text-align: right;
}

#lyrics span {
  background: linear-gradient(90deg, #ffa028 var(--progress, 0%), #fff var(--progress, 0%));
  -webkit-background-clip: text;
  background-clip: text;
  color: transparent;
}

progress {
  bottom: 0;
  width: 100%;
  height: 1.2%;
  appearance: none;
}

progress::-webkit-progress-bar {
  background: rgb(255 255 255 / 15%);
}

progress::-webkit-progress-value {
  background: #ffa028;
}

button {
  width: 100%;
  height: 100%;
  border: 0;
  background: none;
  -webkit-tap-highlight-color: transparent;
}

button[aria-pressed='false'] {
  background: rgb(0 0 0 / 45%);
}

button[aria-pressed='false']::after {
  content: '';
  display: inline-block;
  width: 9%;
  aspect-ratio: 0.9;
  background: #fff;
  clip-path: polygon(0 0, 100% 50%, 0 100%);
}

a {
  top: 6%;
  right: 3%;
  color: rgb(255 255 255 / 80%);
  font-size: calc(2.2 * var(--unit));
  text-decoration: none;
}
