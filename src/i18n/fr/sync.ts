import type { sync as english } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english> = {
  title: 'Synchronisation',
  syncNow: 'Synchroniser',
  status: {
    syncing: 'Synchronisation…',
    syncingCount: 'Synchronisation… {{total}} disques',
    offline: 'Hors ligne',
    offlinePending_one: 'Hors ligne · {{total}} modification en attente',
    offlinePending_other: 'Hors ligne · {{total}} modifications en attente',
    requestFailed: 'Synchronisation impossible',
    uploadFailed: 'Une photo n’a pas pu être envoyée',
    rejected_one: '{{total}} disque refusé',
    rejected_other: '{{total}} disques refusés',
    conflicts_one: '{{total}} conflit à résoudre',
    conflicts_other: '{{total}} conflits à résoudre',
    pending_one: '{{total}} modification en attente',
    pending_other: '{{total}} modifications en attente',
    synced: 'Synchronisé {{time}}',
    neverSynced: 'Pas encore synchronisé',
  },
  explanation: {
    automatic:
      'Vos modifications sont synchronisées automatiquement sur tous vos appareils connectés.',
    offline: 'Vos modifications sont enregistrées ici et seront envoyées au retour du réseau.',
    requestFailed:
      'Le serveur n’a pas répondu. Vos modifications sont enregistrées ici, et l’app réessaiera.',
    uploadFailed: 'La photo est enregistrée sur cet appareil, et l’app réessaiera.',
    rejected: 'Ces modifications ne sont que sur cet appareil. Le reste est synchronisé.',
    conflicts: 'Deux appareils ont modifié le même disque. La version écartée est conservée ici.',
  },
  time: {
    justNow: 'à l’instant',
    minutesAgo_one: 'il y a {{count}} minute',
    minutesAgo_other: 'il y a {{count}} minutes',
    hoursAgo_one: 'il y a {{count}} heure',
    hoursAgo_other: 'il y a {{count}} heures',
    onDate: 'le {{date}}',
  },
  facts: {
    lastSync: 'Dernière synchronisation',
    never: 'Jamais',
    pending: 'Modifications en attente',
  },
  item: {
    local: 'Uniquement sur cet appareil',
    pending: 'En attente de synchronisation',
    synced: 'Synchronisé',
    paused: 'Connectez-vous pour synchroniser',
    conflict: 'Modifié sur deux appareils',
    review: 'Comparer les deux versions',
  },
  rejections: {
    title: 'Refusés',
    photo: 'Sa photo a été refusée. Remplacez-la ou retirez-la.',
    edition: 'Son édition n’est plus au catalogue. Choisissez un autre format.',
    other: 'Le serveur a refusé ses informations. Modifiez-le pour réessayer.',
  },
  conflicts: {
    title: 'Conflits',
    reviewTitle: 'Résoudre le conflit',
    reasons: {
      edited: 'Modifié depuis sur un autre appareil',
      deleted: 'Supprimé sur un autre appareil',
      duplicate: 'Ajouté deux fois',
    },
    messages: {
      edited: 'Un autre appareil a modifié ce disque après vous\u00a0: sa version a été conservée.',
      deleted:
        'Ce disque a été supprimé sur un autre appareil\u00a0: vos modifications n’ont pas été appliquées.',
      duplicate:
        'Cette édition a été ajoutée deux fois. Une seule fiche est conservée, avec les informations les plus récentes.',
    },
    yourVersion: 'Votre version',
    currentVersion: 'Version actuelle',
    restore: 'Rétablir ma version',
    restoreOffline: 'Pour la rétablir, il faut du réseau ou le mode hors ligne.',
    restored: 'Votre version a été rétablie',
    dismiss: 'Abandonner ma version',
    dismissAll: 'Tout abandonner',
    dismissAllTitle: 'Abandonner toutes vos versions\u00a0?',
    dismissAllMessage:
      'Les versions actuelles restent. Les versions écartées sont supprimées définitivement.',
    fields: {
      edition: 'Édition',
      quantity: 'Quantité',
      condition: 'État',
      purchasePrice: 'Prix payé',
      purchaseDate: 'Date d’achat',
      notes: 'Notes',
      photo: 'Photo',
      favorite: 'Favori',
      watched: 'Déjà vu',
    },
    values: { none: 'Non renseigné', yes: 'Oui', no: 'Non', photo: 'Photo personnelle' },
  },
};
