export const voice = {
  start: 'Search by voice',
  permissionDenied: 'Voice search needs microphone access',
  openSettings: 'Open settings',
  starting: 'One moment',
  listening: 'Listening',
  speakNow: 'Speak now',
  hint: 'Say a title or an artist',
  language: 'Spoken language',
  searchNow: 'Search now',
  failures: {
    no_speech: {
      title: "Didn't catch that",
      message: 'Hold the phone closer and say it again.',
    },
    network: {
      title: 'Voice search needs a connection',
      message: 'You can still search by typing.',
    },
    unavailable: {
      title: "Voice search isn't available",
      message:
        "Turn on voice input for this language in the phone's settings, or search by typing.",
    },
    service_permission_denied: {
      title: 'The speech service needs the microphone',
      message:
        "In this phone's settings, allow the microphone for its voice input app, usually Google.",
    },
    recognition_failed: {
      title: 'Voice search stopped',
      message: 'Another app may be using the microphone.',
    },
  },
};
