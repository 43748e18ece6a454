export const matches = {
  notMatched: 'Not matched on {{brand}}',
  find: 'Choose from the closest songs',
  userMatch: 'You matched it with {{brand}} {{number}}',
  change: 'Change or remove',
  title: 'Find it on {{brand}}',
  closest: 'Closest on {{brand}}',
  noneClose: 'No close songs',
  noneCloseDetail: 'Search {{brand}} for another spelling of the title or artist.',
  saved: 'Matched with {{brand}} {{number}}',
  remove: 'Remove',
  removed: 'Match removed',
};
