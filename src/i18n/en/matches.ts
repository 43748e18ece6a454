export const matches = {
  notMatched: 'Not matched on {{brand}}',
};
