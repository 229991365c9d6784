import { legal } from './legal';

export const plus = {
  title: 'Kotsulog Plus',
  appStore: 'the App Store',
  googlePlay: 'Google Play',
  headline: 'Plan once, keep going',
  tagline: 'Turn your study plans into a weekly routine.',
  thanks: 'Thank you for supporting Kotsulog.',
  pausedTagline: 'Go online to confirm your purchase.',
  benefits: {
    repeat: { title: 'Repeating plans', description: 'Daily, or on the days you pick' },
    reminders: { title: 'Plan reminders', description: 'A nudge before each plan starts' },
    report: { title: 'Weekly report', description: 'Plan vs actual, by subject and day' },
    noAds: { title: 'No ads', description: 'Just you and your study' },
  },
  entitlements: { free: 'Free plan', plusMonthly: 'Monthly', plusLifetime: 'Lifetime' },
  chooseProduct: 'How to pay',
  products: {
    plusMonthly: {
      period: 'per month',
      purchase: 'Subscribe for {{price}} a month',
      terms: 'Renews every month until you cancel.',
      owned: 'You have Plus Monthly',
      paused: 'Plus Monthly is paused',
      manageHint: 'See the renewal date, or cancel',
    },
    plusLifetime: {
      period: 'one payment',
      purchase: 'Buy Lifetime for {{price}}',
      terms: 'Pay once. Nothing renews.',
      owned: 'You have Plus Lifetime',
      paused: 'Plus Lifetime is paused',
      manageHint: "Had Monthly before? Cancel it here so you aren't charged again.",
    },
  },
  upgradeTerms: 'Pay once, then cancel Monthly yourself.',
  cancelSubscription:
    "Cancel your monthly subscription so you aren't charged again. Buying Lifetime doesn't cancel it for you.",
  cancelPendingSubscription:
    "If your pending Monthly purchase goes through, cancel it so you aren't charged every month.",
  pendingDialog: {
    title: '{{pendingProduct}} is still pending',
    message: "If it goes through and you buy {{product}} too, you'll pay for both.",
    confirmLabel: 'Buy anyway',
    cancelLabel: 'Keep waiting',
  },
  renewalTerms:
    'You pay through {{storefront}}. Monthly renews automatically unless you cancel it there at least 24 hours before the renewal date. Under 18? Ask a parent or guardian first.',
  freeTierNote:
    'Records, the timer, books, tests and single plans are free without Plus. If Plus ends, nothing is deleted.',
  loadPrices: 'Load prices',
  checkAgain: 'Check again',
  restore: 'Restore purchases',
  manageSubscription: 'Manage subscription',
  manageFailed: "Couldn't open your subscriptions. You can find them in {{storefront}}.",
  progress: {
    getProducts: 'Loading prices…',
    purchaseProduct: 'Waiting for the store…',
    restorePurchases: 'Looking for purchases…',
  },
  results: {
    plusMonthlyPending:
      'Your Monthly purchase is waiting for approval or payment. It starts by itself once it goes through.',
    plusLifetimePending:
      'Your Lifetime purchase is waiting for approval or payment. It starts by itself once it goes through.',
    restored: 'Your purchase has been restored.',
    nothingToRestore:
      "No purchase to restore. Check that you're signed in to {{storefront}} with the account that bought Plus.",
    getProductsFailed:
      "Couldn't get prices from {{storefront}}. Check your connection and try again.",
    purchaseProductFailed:
      "Couldn't complete the purchase. Check your connection and payment method, then try again.",
    restorePurchasesFailed:
      "Couldn't check your purchases. Make sure you're online and signed in to {{storefront}}.",
  },
  banner: {
    ad: 'Ad',
    message: 'Repeat your plans with <strong>Kotsulog\u00A0Plus</strong>',
    label: 'Ad: Repeat your plans with Kotsulog Plus',
  },
  settings: {
    freeHint: 'Buy or restore',
    activeHint: 'All features, no ads',
    pausedHint: 'Paused',
    pendingHint: 'Purchase pending',
    unconfirmed:
      "Plus is paused because your purchase couldn't be confirmed. Go online and tap Kotsulog Plus to get it back. Nothing has been deleted.",
    about: 'About',
  },
  legal,
};
