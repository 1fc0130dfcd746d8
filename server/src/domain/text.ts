const LIGATURES: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ł: 'l', đ: 'd' };

/**
 * Returns `text` in lower case, with no accents or ligatures, and with one space for each run of
 * punctuation. Stored titles and queries both pass through this function, on the server and on
 * the device, so a change to it needs a migration on both.
 */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæßøłđ]/g, (letter) => LIGATURES[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

const LEADING_ARTICLE = /^\s*(?:l\s*['’]|(?:le|la|les|un|une|the)\s)\s*(?=\S)/i;
const ROMAN_NUMERAL = /(?<=\s)(X{0,3})(IX|IV|V?I{0,3})(?=$|[\s:,.)])/g;
const ROMAN_UNITS = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];
const NUMBER_WIDTH = 8;

function convertRomanNumerals(title: string): string {
  return title.replace(ROMAN_NUMERAL, (numeral: string, tens: string, units: string) =>
    numeral === '' ? '' : String(tens.length * 10 + ROMAN_UNITS.indexOf(units)),
  );
}

/**
 * Returns a key whose byte order is the French library order: no leading article, no accents, and
 * Arabic and Roman numerals by value. The article is removed before the accents, so that "Thé" is
 * not read as "The".
 */
export function getTitleSortKey(title: string): string {
  return normalizeText(convertRomanNumerals(title.replace(LEADING_ARTICLE, ''))).replace(
    /\d+/g,
    (digits) => digits.padStart(NUMBER_WIDTH, '0'),
  );
}
