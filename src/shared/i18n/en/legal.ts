export const legal = {
  privacy: {
    title: 'Privacy',
    headline: 'Your list stays with you',
    summary: 'No account, server, ads or tracking.',
  },
  terms: {
    title: 'Terms and licenses',
    headline: 'The short version',
    summary: 'Nutshelf helps you keep track. Please still check your shelf.',
  },
  sections: {
    storage: {
      title: 'What is stored',
      body: 'Your items, restock list, household settings and plan status are stored on this phone, with a random device ID and a spare copy. Nutshelf sends none of it to us or to anyone else. Deleting the app deletes it from the phone.',
    },
    backup: {
      title: "Your phone's backup",
      body: "Your list is part of your phone's own backup, such as iCloud or Google backup, so it can follow you to a new phone. You control that backup in your phone's settings.",
    },
    sharing: {
      title: 'Sharing and printing',
      body: 'A share code, shopping list or printout goes only where you send it. A code is not encrypted: anyone who has it can read your items, notes and locations. Nutshelf reads the clipboard only when you tap Paste.',
    },
    notifications: {
      title: 'Reminders',
      body: 'Reminders are scheduled on this phone. They name your items, and may appear on the lock screen.',
    },
    purchases: {
      title: 'Purchases',
      body: 'The App Store or Google Play handles payment under its own privacy policy. Nutshelf asks the store for prices and for the status of your subscription, and never sees your payment details.',
    },
    purpose: {
      title: 'Using Nutshelf',
      body: "Days of supply and typical shelf lives are estimates. Go by the date on the package and by your local authority's advice. Nutshelf doesn't judge whether anything is safe to eat or use.",
    },
    reliability: {
      title: 'Reminders and your data',
      body: 'Your phone may delay or block a reminder, and a phone can be lost or run out of power, so keep a printed list too. Nutshelf is provided as is, without warranty, as far as the law allows.',
    },
    subscription: {
      title: 'Premium',
      body: "The free plan holds 20 items. Premium lifts that limit, up to the app's storage of a few thousand items. It is billed to your store account and renews automatically unless you cancel there at least 24 hours before the period or free trial ends. The store handles refunds. When Premium ends, all your items stay and can be edited.",
    },
    licenses: {
      title: 'Font license',
      body: 'Nutshelf is set in Pretendard JP, © 2021 Kil Hyung-jin, used under the SIL Open Font License 1.1.',
    },
  },
} as const;
