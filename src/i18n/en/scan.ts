export const scan = {
  hint: 'Point at the barcode',
  hintDetail: 'It is on the back of the case',
  torchOn: 'Turn on the torch',
  torchOff: 'Turn off the torch',
  pickImage: 'Pick an image',
  typeCode: 'Type the code',
  findOnShelf: 'Find on my shelf',
  manualEntry: 'Enter it manually',
  camera: {
    undetermined: {
      title: 'Scan a disc in a second',
      message:
        'Cinérayon uses the camera to read barcodes and tell you what you already own. Nothing is recorded.',
      action: 'Allow the camera',
    },
    denied: {
      title: 'Camera access is off',
      message:
        'Cinérayon needs the camera to read barcodes. Allow it in your settings, or pick an image of the barcode.',
      action: 'Open settings',
    },
    unavailable: {
      title: 'No camera available',
      message: 'The camera could not start. You can still pick an image or type the code.',
      action: 'Try again',
    },
  },
  settingsFailed: 'Settings could not be opened. Open them from your home screen.',
  checking: 'Checking the catalog…',
  unreadable: 'Barcode unreadable, try again',
  unreadableMessage:
    'Show the whole barcode, flat and well lit. If a sticker hides it, look for the title.',
  failedMessage: 'You may own this disc. Try again before you buy it.',
  codeLabel: 'Barcode',
  codeHelp: 'The 8, 12 or 13 digits under the bars.',
  checkCode: 'Check',
  chooseEdition: 'Which edition is it?',
  chooseBarcode: 'Which barcode is it?',
  otherMatches_one: 'Not this one? See the other match',
  otherMatches_other: 'Not this one? See {{count}} other matches',
  notInCatalog: 'Not in the catalog',
  notChecked: 'Could not be looked up',
  statuses: {
    same_edition: 'Owned',
    same_format: 'Other edition owned',
    other_format: 'Other format owned',
    partially_owned: 'Partly owned',
    possible_match: 'Maybe owned',
  },
  savedCount_one: '{{count}} added so far',
  savedCount_other: '{{count}} added so far',
  undone: 'Undone: {{title}}',
};
