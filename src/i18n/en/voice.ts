export const voice = {
  start: 'Search by voice',
  permissionDenied: 'Voice search needs microphone access',
  openSettings: 'Open settings',
  starting: 'One moment',
  listening: 'Listening',
  speakNow: 'Speak now',
  hint: 'Say a title or an artist',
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
      message: "Turn on Korean voice input in this phone's settings, or search by typing.",
    },
    recognition_failed: {
      title: 'Voice search stopped',
      message: 'Another app may be using the microphone.',
    },
  },
};
