// Inlined by player.html, which defines `config`.

const SUBSCRIBE_INTERVAL_MS = 250;
const DIAGNOSIS_DELAY_MS = 1000;

const frame = document.querySelector('iframe');
const reportedMessages = new Set();
let hasPlayerAnswered = false;

/** Reports each message once. Players keep sending after an error, which must not cancel it. */
function reportMessage(message) {
  const hasFailed = reportedMessages.has('unavailable') || reportedMessages.has('failed');
  if (!hasFailed && !reportedMessages.has(message)) {
    reportedMessages.add(message);
    window.ReactNativeWebView.postMessage(message);
  }
}

function matchesPattern(pattern, text) {
  return pattern !== null && new RegExp(pattern).test(text);
}

function handlePlayerMessage({ source, origin, data }) {
  if (source !== frame.contentWindow || !config.origins.includes(origin)) {
    return;
  }
  hasPlayerAnswered = true;
  const text = typeof data === 'string' ? data : JSON.stringify(data);
  reportMessage(matchesPattern(config.unavailablePattern, text) ? 'unavailable' : 'ready');
  if (matchesPattern(config.endedPattern, text)) {
    reportMessage('ended');
  }
}

/** Repeats until the player answers, because it can attach its listener after the load event. */
function subscribeToPlayer() {
  // The messages are public, and the Content-Security-Policy limits the frame to `config.origins`.
  config.subscribeMessages.forEach(message => frame.contentWindow.postMessage(message, '*'));
  if (!hasPlayerAnswered) {
    setTimeout(subscribeToPlayer, SUBSCRIBE_INTERVAL_MS);
  }
}

/** Only the server can read the status of the embed, which has another origin. */
async function fetchEmbedStatus() {
  const response = await fetch('embed-status');
  return response.ok ? response.json() : undefined;
}

/** A frame fires `load` for a 404 page and for the browser's own error page too. */
async function diagnoseSilentPlayer() {
  if (hasPlayerAnswered) {
    return;
  }
  const [embedStatus, embedResponse] = await Promise.all([
    fetchEmbedStatus().catch(() => undefined),
    fetch(config.embedUrl, { mode: 'no-cors' }).catch(() => undefined),
  ]);
  if (hasPlayerAnswered) {
    return;
  }
  if (embedStatus?.isMissing) {
    reportMessage('unavailable');
  } else if (embedResponse === undefined && embedStatus?.allowsFetch !== false) {
    reportMessage('failed');
  }
}

function handleFrameLoad() {
  frame.className = 'loaded';
  if (config.subscribeMessages.length > 0) {
    subscribeToPlayer();
    setTimeout(diagnoseSilentPlayer, DIAGNOSIS_DELAY_MS);
  } else {
    reportMessage('ready');
    diagnoseSilentPlayer();
  }
}

/** The frame was redirected, or followed a link, to an origin that is not configured. */
function handlePolicyViolation({ effectiveDirective }) {
  if (effectiveDirective === 'frame-src') {
    reportMessage('failed');
  }
}

window.addEventListener('message', handlePlayerMessage);
window.addEventListener('securitypolicyviolation', handlePolicyViolation);
frame.addEventListener('load', handleFrameLoad);
frame.src = config.embedUrl;
