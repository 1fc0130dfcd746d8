export const ownership = {
  same_edition: 'Already in your collection',
  same_format: 'Already in your collection',
  other_format: 'You own this title on another format',
  partially_owned: {
    movie: 'You own {{ownedCount}} of these {{partCount}} films',
    tv: 'You own {{ownedCount}} of these {{partCount}} seasons',
    mixed: 'You own {{ownedCount}} of these {{partCount}} titles',
  },
  possible_match: 'You may already own this',
  not_owned: 'Not in your collection',
  catalog_unreachable: 'Other editions could not be checked',
  unreachableMessage:
    'This barcode is not in your collection, but you may own the title in another edition.',
  ownedSince: 'Owned ×{{quantity}} · added {{date}}',
  possibly: 'Possibly: {{item}}',
  moreItems_one: 'and {{count}} more',
  moreItems_other: 'and {{count}} more',
  checkFailed: 'Your collection could not be checked',
};
