import { getTitleSortKey } from '../../../src/lib/domain';

function sortTitles(titles) {
  return [...titles].sort((first, second) =>
    getTitleSortKey(first) < getTitleSortKey(second) ? -1 : 1,
  );
}

test.each([
  ['L’Auberge espagnole', 'a'],
  ['Les Misérables', 'm'],
  ['Un thé au Sahara', 't'],
  ["The 'Burbs", 'b'],
  ['À bout de souffle', 'a'],
  ['Die Hard', 'd'],
  ['Été 85', 'e'],
  ['Œdipe roi', 'o'],
  ['iZombie', 'i'],
  ['L.A. Confidential', 'l'],
  ['Léon', 'l'],
  ['V pour Vendetta', 'v'],
  ['Thé et Sympathie', 't'],
])('%s sorts under %s', (title, initial) => {
  expect(getTitleSortKey(title)[0]).toBe(initial);
});

test('season numbers sort by value', () => {
  expect(sortTitles(['Friends : Saison 10', 'Friends : Saison 2'])).toEqual([
    'Friends : Saison 2',
    'Friends : Saison 10',
  ]);
});

test('Roman numerals sort by value', () => {
  expect(sortTitles(['Rocky IX', 'Rocky V', 'Rocky', 'Rocky 3'])).toEqual([
    'Rocky',
    'Rocky 3',
    'Rocky V',
    'Rocky IX',
  ]);
});
