import type { account as english } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof english> = {
  signIn: 'Se connecter',
  haveAccount: 'J’ai déjà un compte',
  signedIn: 'Connecté avec {{email}}',
  sessionEnded: 'Votre session a pris fin. Votre collection reste sur cet appareil.',
  signInErrors: {
    offline: 'Vous êtes hors ligne. Réessayez au retour du réseau.',
    refused: 'La connexion a été refusée. Réessayez.',
    failed: 'La connexion n’a pas abouti. Réessayez dans un instant.',
  },
  signedOut: {
    title: 'Sauvegardez votre étagère',
    message: 'Un compte gratuit protège votre collection et la synchronise sur vos appareils.',
    returningTitle: 'Synchronisation en pause',
    returningMessage: 'Connectez-vous avec {{email}} pour la reprendre.',
    pendingMessage_one: 'Connectez-vous avec {{email}} pour envoyer {{total}} modification.',
    pendingMessage_other: 'Connectez-vous avec {{email}} pour envoyer {{total}} modifications.',
  },
  backupReminder: {
    title: 'Votre collection n’est pas sauvegardée',
    action: 'La sauvegarder gratuitement',
    dismiss: 'Masquer le rappel de sauvegarde',
  },
  merge: {
    title: 'Ajouter ces disques à votre compte\u00a0?',
    message_one:
      '{{total}} disque de cet appareil n’est pas dans le compte {{email}}. Ajoutez-le pour le sauvegarder et le retrouver sur vos autres appareils.',
    message_other:
      '{{total}} disques de cet appareil ne sont pas dans le compte {{email}}. Ajoutez-les pour les sauvegarder et les retrouver sur vos autres appareils.',
    otherAccountTitle: 'Disques d’un autre compte',
    otherAccountMessage:
      'Cela inclut la collection de {{emails}}, avec les modifications qui n’ont pas été envoyées à ce compte.',
    declineNote:
      'Sinon, ils sont conservés mais masqués jusqu’à votre déconnexion. Vous pourrez les fusionner plus tard dans les Réglages.',
    confirm: 'Fusionner avec mon compte',
    decline: 'Plus tard',
    row: 'Fusionner les disques de cet appareil',
    done: 'Collection ajoutée à votre compte',
  },
  signOut: {
    action: 'Se déconnecter',
    message:
      'Votre collection synchronisée reste dans votre compte. Si vous la gardez aussi sur cet appareil, vos modifications seront envoyées à votre prochaine connexion.',
    pendingTitle_one: '{{total}} modification non synchronisée',
    pendingTitle_other: '{{total}} modifications non synchronisées',
    conflictTitle_one: '{{total}} conflit non résolu',
    conflictTitle_other: '{{total}} conflits non résolus',
    lossWarning: 'Retirer la collection de cet appareil efface ce qui n’existe qu’ici.',
    keep: 'Garder sur cet appareil',
    remove: 'Retirer de cet appareil',
    done: 'Déconnexion effectuée',
    failed: 'La déconnexion n’a pas abouti. Réessayez.',
  },
  deletion: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte\u00a0?',
    message:
      'Le compte {{email}}, ses disques et ses photos seront supprimés définitivement. Un abonnement en cours n’est pas résilié pour autant.',
    keepCopy: 'Garder une copie sur cet appareil',
    confirm: 'Supprimer mon compte',
    done: 'Votre compte a été supprimé',
    failedTitle: 'Suppression non confirmée',
    failedMessage: 'Rien n’a été retiré de cet appareil. Vérifiez votre connexion et réessayez.',
  },
};
