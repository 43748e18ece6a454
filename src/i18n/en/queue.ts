export const queue = {
  add: 'Add to queue',
  added: {
    new: 'Queued “{{title}}”',
    queued: 'Queued “{{title}}” again. It was already in the queue.',
    sung: 'Queued “{{title}}” again. It was already sung tonight.',
  },
  addedSongs_one: 'Queued {{count, number}} song',
  addedSongs_other: 'Queued {{count, number}} songs',
  withRepeats_one: '{{message}}. {{count, number}} is a repeat.',
  withRepeats_other: '{{message}}. {{count, number}} are repeats.',
  addedPart: 'Queued {{added, number}} of {{total, number}} songs. The queue holds {{limit}}.',
  limitReached: 'Limit reached. The queue holds {{limit}} songs, so sing or remove one first.',
  unreadableTitle: "Couldn't open your queue",
};
