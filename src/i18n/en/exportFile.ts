export const exportFile = {
  link: 'Export as CSV',
  title_one: '{{count, number}} item, one file',
  title_other: '{{count, number}} items, one file',
  message: 'Keep a backup, or take your collection anywhere. It works with no connection.',
  facts: {
    photos: {
      label: 'Photos are not included',
      description: 'Your own cover photos stay in the app.',
    },
    fields: {
      label: 'Everything else is',
      description: 'Barcodes, formats, quantities, conditions, prices, dates, notes and favorites.',
    },
    spreadsheet: {
      label: 'Opens in any spreadsheet',
      description: 'You can also import it back into Cinérayon.',
    },
  },
  share: 'Share the CSV file',
  shared: 'Collection exported',
  failed: {
    title: 'The file could not be shared',
    message: 'Check this device’s free space and try again.',
  },
  unreadable: 'Your collection could not be read',
  empty: {
    title: 'Nothing to export yet',
    message: 'Once your shelf has discs, you can save them all in one file here.',
  },
};
