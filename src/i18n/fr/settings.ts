import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  sections: { premium: 'Premium', app: 'Application', account: 'Compte' },
  plan: {
    none: 'Passer à Premium',
    monthly: 'Abonnement mensuel',
    yearly: 'Abonnement annuel',
    lifetime: 'Premium à vie',
    renews: 'Échéance le {{date}}',
    trialEnds: 'Essai gratuit jusqu’au {{date}}',
    grace: 'Paiement refusé. Premium prend fin le {{date}}.',
    ended: 'Expiré le {{date}}',
    neverExpires: 'Sans expiration',
  },
  offline: {
    label: 'Mode hors ligne',
    progress: 'Téléchargement de votre étagère',
    paused: 'Le téléchargement reprendra au retour du réseau',
    percent: '{{percent}}\u00a0%',
  },
  web: {
    label: 'Accès web',
    copy: 'Copier',
    copied: 'Adresse copiée',
    signInFirst: 'Se connecter',
  },
  appearance: { label: 'Apparence', system: 'Système', dark: 'Sombre', light: 'Clair' },
  language: { label: 'Langue', system: 'Système', fr: 'Français', en: 'English' },
  about: {
    label: 'À propos',
    appName: 'Cinérayon',
    tagline: 'N’achetez plus deux fois le même disque.',
    version: 'Version {{version}}',
    catalog: 'Données des films et séries',
    tmdbName: 'TMDB',
    tmdbNotice: 'Ce produit utilise l’API de TMDB, mais n’est ni approuvé ni certifié par TMDB.',
    credits: 'Polices et icônes',
    fontLicense: 'Licence SIL Open Font 1.1',
    iconLicense: 'Licence ISC',
  },
};
