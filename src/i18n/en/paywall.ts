export const paywall = {
  product: 'Cinérayon Premium',
  headline: 'Get more from your shelf',
  premiumHeadline: 'You already have Premium',
  features: {
    noAds: { name: 'No ads', headline: 'Your shelf, without ads' },
    offline: { name: 'Offline mode', headline: 'Add and edit with no signal' },
    stats: { name: 'Extra stats', headline: 'See your shelf in figures' },
    prices: { name: 'Recommended prices', headline: 'Know what each disc is worth' },
    filters: { name: 'Search filters', headline: 'Get straight to the right disc' },
    favorites: { name: 'Favorites', headline: 'Keep your favorites at hand' },
    web: { name: 'Web access', headline: 'Open your shelf in any browser' },
  },
  choosePlan: 'Plan',
  plans: {
    monthly: {
      name: 'Monthly',
      price: '{{price}} / month',
      billing: 'Billed every month',
      action: 'Subscribe',
      terms: '{{price}} a month, renewed automatically. Cancel at any time.',
    },
    yearly: {
      name: 'Yearly',
      price: '{{price}} / year',
      billing: 'Billed every year',
      action: 'Subscribe',
      terms: '{{price}} a year, renewed automatically. Cancel at any time.',
    },
    lifetime: {
      name: 'Lifetime',
      price: '{{price}}',
      billing: 'Pay once',
      action: 'Buy Lifetime',
      terms: 'One payment of {{price}}. No subscription, and nothing to renew.',
    },
  },
  trialDays_one: '{{count}} day free',
  trialDays_other: '{{count}} days free',
  trialTerms_one: 'Free for {{count}} day, then {{terms}}',
  trialTerms_other: 'Free for {{count}} days, then {{terms}}',
  saving: 'Save {{percent}}%',
  startTrial: 'Start free trial',
  restore: 'Restore Purchases',
  purchased: 'Welcome to Premium. Everything is unlocked.',
  restored: 'Your Premium is restored.',
  offersUnavailable: {
    title: 'Offers unavailable',
    message: 'Check your connection, then try again.',
  },
  failures: {
    cancelled: 'Purchase cancelled. You were not charged.',
    refused: 'The payment was refused. Check your payment method.',
    unavailable: 'The store is unavailable right now. Try again later.',
    nothingToRestore:
      'No purchase to restore. If you bought Premium with an account, sign in from Settings.',
  },
  states: {
    trial: {
      title: 'Free trial · {{plan}}',
      message: 'Your trial ends on {{date}}. Taking a plan now ends it.',
    },
    active: { title: '{{plan}} plan', message: 'Paid until {{date}}.' },
    grace: {
      title: 'Your last payment failed',
      message: 'Update your payment method by {{date}} to keep Premium.',
    },
    expired: {
      title: 'Your Premium has ended',
      message: 'Your favorites and filters are kept for your return.',
    },
    lifetime: { title: 'Lifetime', message: 'Premium is yours for good. Thank you.' },
  },
};
