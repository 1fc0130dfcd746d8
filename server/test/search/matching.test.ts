import * as fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { MAX_TITLE_LENGTH } from '../../src/domain/limits.js';
import { indexTitles, searchCatalog } from '../support/search.js';
import { useTestApp } from '../support/test-app.js';

const AMELIE = "Le Fabuleux Destin d'Amélie Poulain";
const FELLOWSHIP = "Le Seigneur des anneaux : La Communauté de l'anneau";

const api = useTestApp();
const search = (q: string) => searchCatalog(api, { q });

beforeAll(async () => {
  await indexTitles(api, [
    'Casino Royale',
    "Elle s'appelait Sarah",
    '1917 : Les Coulisses',
    'Paranormal Activity',
    "Anatomie d'une chute",
    AMELIE,
    FELLOWSHIP,
    'The Amazing Spider-Man',
    'Harry Potter et la Coupe de feu',
    'Star Wars : Les Derniers Jedi',
    'Les Chevaliers du Zodiaque',
    'L’Auberge espagnole',
    'Un cœur en hiver',
    'Spider-Man',
    'Star Wars',
    'Batman Begins',
    'E.T. l’extra-terrestre',
    'Fast & Furious',
    'Rocky II',
    'Interstellar',
    'Le Parrain',
    'La Haine',
    'Taxi 2',
    'Taxi Driver',
    { title: 'Les Dents de la mer', originalTitle: 'Jaws' },
    { title: 'Le Voyage de Chihiro', originalTitle: '千と千尋の神隠し' },
    'Zodiac',
    'Dune',
    'Ça',
    'Elle',
    '1917',
  ]);
});

describe('a correctly spelled query', () => {
  test.each([
    ['amelie', AMELIE],
    ['coeur', 'Un cœur en hiver'],
    ["l'auberge", 'L’Auberge espagnole'],
    ['lauberge', 'L’Auberge espagnole'],
    ['hiver cœur', 'Un cœur en hiver'],
    ['PARRAIN', 'Le Parrain'],
    ['seigneur des ann', FELLOWSHIP],
    ['et lextraterrestre', 'E.T. l’extra-terrestre'],
    ['fast and furious', 'Fast & Furious'],
    ['rocky 2', 'Rocky II'],
    ['jaws', 'Les Dents de la mer'],
    ['千と千尋', 'Le Voyage de Chihiro'],
    ['dune', 'Dune'],
  ])('%s finds only %s', async (q, expected) => {
    expect(await search(q)).toMatchObject({ names: [expected], correctedQuery: null });
  });

  test.each(['spiderman', 'spider man', 'Spider-Man'])('%s finds every Spider-Man', async (q) => {
    expect((await search(q)).names).toEqual(['Spider-Man', 'The Amazing Spider-Man']);
  });

  test.each(['Ça', 'Elle', '1917'])(
    '%s ranks the exact title above more popular ones',
    async (q) => {
      expect((await search(q)).names).toEqual([q, expect.any(String)]);
    },
  );

  test('ranks partial matches by popularity', async () => {
    expect((await search('zodia')).names).toEqual(['Les Chevaliers du Zodiaque', 'Zodiac']);
  });
});

describe('a query with a typo', () => {
  test.each([
    ['swapped letters', 'zodaic', 'zodiac', 'Zodiac'],
    ['a missing letter', 'parain', 'parrain', 'Le Parrain'],
    ['an extra letter', 'ameelie', 'amelie', AMELIE],
    ['a wrong first letter', 'unterstellar', 'interstellar', 'Interstellar'],
    ['a real word', 'la parrain', 'le parrain', 'Le Parrain'],
    ['two wrong words', 'hary poter', 'harry potter', 'Harry Potter et la Coupe de feu'],
    ['a missing space', 'harrypotter', 'harry potter', 'Harry Potter et la Coupe de feu'],
    ['a letter for a space', 'taxivdriver', 'taxi driver', 'Taxi Driver'],
    ['an extra space', 'bat man', 'batman', 'Batman Begins'],
    ['an unfinished last word', 'intrest', 'interstellar', 'Interstellar'],
    ['a word before an unfinished one', 'seignuer des ann', 'seigneur des anneau', FELLOWSHIP],
    ['a real word before an unfinished one', 'la parr', 'le parrain', 'Le Parrain'],
  ])('corrects %s: %s', async (_kind, q, correctedQuery, expected) => {
    expect(await search(q)).toMatchObject({ names: [expected], correctedQuery });
  });

  test('finds the sequels of a title typed without spaces', async () => {
    expect((await search('starwars')).names).toEqual([
      'Star Wars',
      'Star Wars : Les Derniers Jedi',
    ]);
  });

  test("leaves a sequel's number alone", async () => {
    expect(await search('taxi 7')).toMatchObject({ names: [], correctedQuery: null });
  });

  test('has no result when no title is close', async () => {
    expect(await search('xylophone')).toMatchObject({ names: [], correctedQuery: null });
  });
});

describe('symbols', () => {
  test.each(['%', '&', ':*', '_', "'", '\\', '!(|'])('%s alone matches nothing', async (q) => {
    expect((await search(q)).names).toEqual([]);
  });

  test('are never operators', async () => {
    expect((await search('!zodiac:*')).names).toEqual(['Zodiac']);
  });

  test('a text that normalization lengthens is answered', async () => {
    expect((await search('ﷺ'.repeat(MAX_TITLE_LENGTH))).names).toEqual([]);
  });

  test('any printable text is answered', async () => {
    const word = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('le', 'la', 'taxi', 'zodaic'),
    );
    const property = fc.asyncProperty(fc.array(word, { maxLength: 4 }), async (words) => {
      await search(words.join(' '));
    });

    await fc.assert(property, { seed: 1, numRuns: 150 });
  });
});
