import type { paywall as english } from '../en/paywall';
import type { Translation } from '../translation';

export const paywall: Translation<typeof english> = {
  product: 'Cinérayon Premium',
  headline: 'Tirez le meilleur de votre étagère',
  premiumHeadline: 'Vous profitez déjà de Premium',
  features: {
    noAds: { name: 'Sans publicité', headline: 'Votre étagère, sans publicité' },
    offline: { name: 'Mode hors ligne', headline: 'Ajoutez et modifiez sans réseau' },
    stats: { name: 'Stats détaillées', headline: 'Toute votre étagère en chiffres' },
    prices: { name: 'Prix conseillés', headline: 'Découvrez ce que valent vos disques' },
    filters: { name: 'Filtres de recherche', headline: 'Allez droit au bon disque' },
    favorites: { name: 'Favoris', headline: 'Gardez vos favoris sous la main' },
    web: { name: 'Accès web', headline: 'Votre étagère dans un navigateur' },
  },
  unlock: 'Avec Premium',
  choosePlan: 'Formule',
  plans: {
    monthly: {
      name: 'Mensuel',
      price: '{{price}}\u00a0/\u00a0mois',
      billing: 'Facturé chaque mois',
      action: 'S’abonner',
      terms: '{{price}} par mois, renouvelé automatiquement. Résiliable à tout moment.',
    },
    yearly: {
      name: 'Annuel',
      price: '{{price}}\u00a0/\u00a0an',
      billing: 'Facturé chaque année',
      action: 'S’abonner',
      terms: '{{price}} par an, renouvelé automatiquement. Résiliable à tout moment.',
    },
    lifetime: {
      name: 'À vie',
      price: '{{price}}',
      billing: 'Paiement unique',
      action: 'Acheter Premium à vie',
      terms: 'Un seul paiement de {{price}}. Sans abonnement ni renouvellement.',
    },
  },
  trialDays_one: '{{count}} jour offert',
  trialDays_other: '{{count}} jours offerts',
  trialTerms_one: '{{count}} jour offert, puis {{terms}}',
  trialTerms_other: '{{count}} jours offerts, puis {{terms}}',
  saving: '−{{percent}}\u00a0%',
  startTrial: 'Commencer l’essai gratuit',
  restore: 'Restaurer mes achats',
  purchased: 'Bienvenue dans Premium. Tout est débloqué.',
  restored: 'Votre accès Premium est rétabli.',
  offersUnavailable: {
    title: 'Offres indisponibles',
    message: 'Vérifiez votre connexion, puis réessayez.',
  },
  failures: {
    cancelled: 'Achat annulé. Rien ne vous a été facturé.',
    refused: 'Le paiement a été refusé. Vérifiez votre moyen de paiement.',
    unavailable: 'La boutique est indisponible pour le moment. Réessayez plus tard.',
    nothingToRestore:
      'Aucun achat à restaurer. Si vous avez acheté Premium avec un compte, connectez-vous depuis les Réglages.',
  },
  states: {
    trial: {
      title: 'Essai gratuit · {{plan}}',
      message: 'Votre essai se termine le {{date}}. Choisir une formule y met fin.',
    },
    active: { title: 'Abonnement · {{plan}}', message: 'Payé jusqu’au {{date}}.' },
    grace: {
      title: 'Le dernier paiement a échoué',
      message: 'Mettez à jour votre moyen de paiement avant le {{date}} pour garder Premium.',
    },
    expired: {
      title: 'Votre abonnement a pris fin',
      message: 'Vos favoris et vos filtres sont conservés pour votre retour.',
    },
    lifetime: { title: 'À vie', message: 'Premium est à vous pour toujours. Merci.' },
  },
};
