export const legal = {
  terms: {
    title: 'Terms of Use',
    summary: 'Free to use, with Plus if you want it',
    lastUpdated: 'Last updated January 8, 2027',
    sections: {
      use: {
        heading: 'Using Kotsulog',
        body: 'You may use Kotsulog for your own study. The free version has no limit on records, books, tests or single plans, and shows a banner on Home. What you enter belongs to you.',
      },
      plus: {
        heading: 'Kotsulog Plus',
        body: "Plus adds repeating plans, plan reminders and the weekly plan-vs-actual report, and removes the banner. You pay through {{storefront}}, at the price shown before you confirm. Its terms cover payments and refunds. If you're under 18, ask a parent or guardian before you buy.",
      },
      monthly: {
        heading: 'Monthly',
        body: "Monthly renews automatically unless you cancel at least 24 hours before the renewal date. To cancel, open Settings in Kotsulog and tap Manage subscription. You keep Plus until the end of the month you paid for. Deleting the app or your data doesn't cancel it.",
      },
      lifetime: {
        heading: 'Lifetime',
        body: "Lifetime is one payment and never renews. It doesn't cancel a monthly subscription, so cancel that yourself.",
      },
      restore: {
        heading: 'A new phone, or no connection',
        body: 'Your purchase stays with the account you use for {{storefront}}, and you can restore it on any phone signed in to it. Offline, Plus works for {{graceDays}} days after your purchase was last confirmed, then pauses until it can be confirmed again.',
      },
      lapse: {
        heading: 'If Plus ends',
        body: "Nothing is deleted. Your repeating plans stay on the calendar, but you can't add or edit them. Plan reminders and the weekly report stop, and the banner comes back.",
      },
      responsibility: {
        heading: 'Backups and alerts',
        body: "We have no copy of your data and can't recover it, so keep your phone's own backup on, and make a backup in Settings from time to time. Your phone can delay or silence alerts, so don't rely on them alone on an exam day. Kotsulog is provided as it is. These terms don't limit your rights as a consumer.",
      },
    },
  },
  privacy: {
    title: 'Privacy Policy',
    summary: 'Your study data is yours',
    lastUpdated: 'Last updated January 8, 2027',
    sections: {
      storage: {
        heading: 'What Kotsulog keeps',
        body: 'Your records, plans, books, test results, goals and settings are saved on this phone. Kotsulog has no account, no server and no analytics, so we never see them.',
      },
      phoneBackup: {
        heading: "Your phone's own backup",
        body: "If your phone backs up to iCloud, Google or a computer, or copies itself to a new phone, your study data goes with it. So do cover photos, except in Google's backup. Your phone does this, under Apple's or Google's privacy policy, and you can turn it off in your phone's settings.",
      },
      photos: {
        heading: 'Camera and photos',
        body: 'They are used only when you add a cover to a book. Kotsulog keeps a copy of the picture you choose, and never uploads it.',
      },
      notifications: {
        heading: 'Notifications',
        body: "Reminders and timer alerts are scheduled on this phone. You can turn them off in your phone's settings.",
      },
      purchases: {
        heading: 'Purchases',
        body: 'Payments are handled by {{storefront}}, under its own privacy policy. Kotsulog asks it for prices and whether you have Plus. It never sees your name or payment details.',
      },
      ads: {
        heading: 'Ads',
        body: "The banner in the free version is our own ad for Plus. There's no ad network and no tracking.",
      },
      sharing: {
        heading: 'Exports and backups',
        body: "A CSV export or a backup goes only where you choose to send it. These files aren't encrypted, so anyone who has one can read it. When you restore a backup, the data it replaces is kept on this phone only, so that you can undo it.",
      },
      deletion: {
        heading: 'Deleting your data',
        body: "Use Delete all data in Settings, or delete the app. Either also erases the data kept for Undo restore. Files you saved or sent somewhere else, and your phone's earlier backups, stay until they are deleted or replaced.",
      },
    },
  },
};
