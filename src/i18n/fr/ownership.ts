import type { ownership as english } from '../en/ownership';
import type { Translation } from '../translation';

export const ownership: Translation<typeof english> = {
  same_edition: 'Déjà dans votre collection',
  same_format: 'Déjà dans votre collection',
  other_format: 'Vous l’avez dans un autre format',
  partially_owned: {
    movie: 'Vous avez {{ownedCount}} de ces {{partCount}} films',
    tv: 'Vous avez {{ownedCount}} de ces {{partCount}} saisons',
    mixed: 'Vous avez {{ownedCount}} de ces {{partCount}} titres',
  },
  possible_match: 'Vous l’avez peut-être déjà',
  not_owned: 'Pas dans votre collection',
  catalog_unreachable: 'Impossible de vérifier les autres éditions',
  unreachableMessage:
    'Ce code-barres n’est pas dans votre collection, mais vous avez peut-être ce titre dans une autre édition.',
  ownedSince: 'Possédé ×{{quantity}} · ajouté le {{date}}',
  possibly: 'Peut-être\u00a0: {{item}}',
  moreItems_one: 'et {{count}} autre',
  moreItems_other: 'et {{count}} autres',
  checkFailed: 'Impossible de vérifier votre collection',
};
