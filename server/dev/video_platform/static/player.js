import { buildTimeline } from './arirang.js';

const FRAME_INTERVAL_MS = 40;
const REPEAT_COUNT = 2;

const timeline = buildTimeline();
const audioContext = new AudioContext();
const backdrop = document.querySelector('#backdrop');
const lyrics = document.querySelector('#lyrics');
const progressBar = document.querySelector('progress');
const playButton = document.querySelector('button');

let isPlaying = false;
let previousFrameTime = performance.now();
let currentNote;
let subscriber;

function setPlaying(nextIsPlaying) {
  isPlaying = nextIsPlaying;
  playButton.setAttribute('aria-pressed', String(isPlaying));
  audioContext.resume();
}

function playNote({ frequency, duration }) {
  const now = audioContext.currentTime;
  const oscillator = new OscillatorNode(audioContext, { type: 'triangle', frequency });
  const envelope = new GainNode(audioContext);
  envelope.gain.setValueAtTime(0, now);
  envelope.gain.linearRampToValueAtTime(0.2, now + 0.02);
  envelope.gain.exponentialRampToValueAtTime(0.001, now + duration * 2);
  oscillator.connect(envelope).connect(audioContext.destination);
  oscillator.start();
  oscillator.stop(now + duration * 2);
}

function renderLyrics(position) {
  const currentLineIndex = timeline.lines.findLastIndex(([{ start }]) => start <= position);
  timeline.lines.forEach((syllables, lineIndex) => {
    const paragraph = lyrics.children[lineIndex];
    paragraph.hidden = Math.floor(lineIndex / 2) !== Math.floor(currentLineIndex / 2);
    syllables.forEach(({ start, duration }, syllableIndex) => {
      const percentage = (100 * (position - start)) / duration;
      paragraph.children[syllableIndex].style.setProperty('--progress', `${percentage}%`);
    });
  });
}

function renderFrame() {
  const frameTime = performance.now();
  if (isPlaying) {
    progressBar.value += (frameTime - previousFrameTime) / 1000;
  }
  if (progressBar.position === 1) {
    progressBar.value = 0;
    setPlaying(false);
    subscriber?.postMessage({ state: 'ended' }, '*');
  }
  previousFrameTime = frameTime;

  const position = progressBar.value % timeline.duration;
  const note = timeline.notes.findLast(({ start }) => start <= position);
  if (isPlaying && note !== currentNote && audioContext.state === 'running') {
    currentNote = note;
    playNote(note);
  }
  renderLyrics(position);
}

for (const syllables of timeline.lines) {
  const paragraph = lyrics.appendChild(document.createElement('p'));
  for (const { text } of syllables) {
    paragraph.appendChild(document.createElement('span')).textContent = text;
  }
}

const [slug] = location.pathname.split('/').pop().split('-');
backdrop.src = `../images/backdrop/${slug}.jpg`;
progressBar.max = timeline.duration * REPEAT_COUNT;
playButton.addEventListener('click', () => setPlaying(!isPlaying));
window.addEventListener('message', ({ data, source }) => {
  if (data.command === 'subscribe') {
    subscriber = source;
    subscriber.postMessage({ state: isPlaying ? 'playing' : 'paused' }, '*');
  }
});
setPlaying(new URLSearchParams(location.search).has('autoplay'));
setInterval(renderFrame, FRAME_INTERVAL_MS);
renderFrame();
