import { buildTimeline } from './arirang.js';

const timeline = buildTimeline();
const audioContext = new AudioContext();
const backdrop = document.querySelector('#backdrop');
const lyrics = document.querySelector('#lyrics');
const progressBar = document.querySelector('progress');
const playButton = document.querySelector('button');

let isPlaying = false;
let position = 0;
let previousFrameTime;
let currentNote;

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

function renderLyrics() {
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

function renderFrame(frameTime) {
  if (isPlaying) {
    const elapsedSeconds = (frameTime - (previousFrameTime ?? frameTime)) / 1000;
    position = (position + elapsedSeconds) % timeline.duration;
    const note = timeline.notes.findLast(({ start }) => start <= position);
    if (note !== currentNote && audioContext.state === 'running') {
      currentNote = note;
      playNote(note);
    }
  }
  previousFrameTime = frameTime;
  progressBar.value = position;
  backdrop.style.setProperty(
    '--zoom',
    1 + 0.12 * Math.sin((Math.PI * position) / timeline.duration),
  );
  renderLyrics();
  requestAnimationFrame(renderFrame);
}

for (const syllables of timeline.lines) {
  const paragraph = lyrics.appendChild(document.createElement('p'));
  for (const { text } of syllables) {
    paragraph.appendChild(document.createElement('span')).textContent = text;
  }
}

const [slug] = location.pathname.split('/').pop().split('-');
backdrop.src = `../images/backdrop/${slug}.jpg`;
progressBar.max = timeline.duration;
playButton.addEventListener('click', () => setPlaying(!isPlaying));
window.addEventListener('message', ({ data, source }) => {
  if (data.command === 'subscribe') {
    source.postMessage({ state: isPlaying ? 'playing' : 'paused' }, '*');
  }
});
setPlaying(new URLSearchParams(location.search).has('autoplay'));
requestAnimationFrame(renderFrame);
