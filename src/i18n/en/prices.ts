export const prices = {
  recommended: 'Recommended',
  median: 'Median of {{count}} prices',
  notEnoughData: 'Not enough data',
  loading: 'Loading…',
  needsConnection: 'Needs a connection',
  unavailable: 'Unavailable for now',
};
