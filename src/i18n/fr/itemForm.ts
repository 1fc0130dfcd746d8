import type { itemForm as english } from '../en/itemForm';
import type { Translation } from '../translation';

export const itemForm: Translation<typeof english> = {
  editTitle: 'Modifier votre exemplaire',
  format: 'Format',
  condition: 'État',
  price: 'Prix d’achat',
  date: 'Date d’achat',
  today: 'Aujourd’hui',
  clearDate: 'Effacer la date',
  optional: 'Facultatif',
  quantity: 'Quantité',
  removeCopy: 'Un exemplaire de moins',
  addCopy: 'Un exemplaire de plus',
  notes: 'Notes',
  notesPlaceholder: 'Steelbook, cadeau, étagère…',
  watched: 'Déjà vu',
  customEdition:
    'Cette édition n’est pas au catalogue. Elle sera ajoutée à vos éditions personnelles.',
  photo: {
    label: 'Votre jaquette',
    add: 'Ajouter',
    change: 'Changer',
    take: 'Prendre une photo',
    choose: 'Choisir une photo',
    remove: 'Retirer la photo',
    permission_denied: 'Autorisez l’appareil photo dans vos réglages, ou choisissez une photo.',
    camera_unavailable: 'Aucun appareil photo n’est disponible. Choisissez plutôt une photo.',
    failed: 'Impossible d’utiliser cette photo. Essayez-en une autre.',
  },
  errors: {
    format: 'Choisissez un format.',
    price: 'Saisissez un prix comme 12,50 (9\u00a0999,99 au plus).',
    quantity: 'Saisissez un nombre de 1 à {{max}}.',
    notes: 'Les notes sont limitées à {{max}} caractères. Retirez-en {{excess}}.',
  },
  add: 'Ajouter à la collection',
  addAnyway: 'Ajouter aussi cette édition',
  saveAnyway: 'Enregistrer quand même',
  increase: 'Augmenter la quantité',
  quantityLimit: 'Vous avez déjà {{quantity}} exemplaires, et le maximum est de {{max}}.',
  claim: 'C’est mon exemplaire',
  mergeNote:
    'Si vous augmentez la quantité, ces exemplaires rejoignent l’autre fiche et celle-ci est supprimée, avec ses notes, son prix et sa photo.',
  discard: {
    title: 'Abandonner vos modifications\u00a0?',
    message: 'Votre saisie ne sera pas enregistrée.',
    confirm: 'Abandonner',
    cancel: 'Continuer la saisie',
  },
  saved: {
    added: 'Ajouté\u00a0: {{title}}',
    increased: '{{title}}\u00a0: {{quantity}} exemplaires',
    claimed: 'Édition mise à jour\u00a0: {{title}}',
  },
  changesSaved: 'Modifications enregistrées',
};
