export const premium = {
  title: 'Premium',
  headline: 'Room for your whole stockpile',
  statuses: {
    free: 'Free plan',
    expired: 'Premium has ended',
    trial: 'Your free trial is on',
    active: 'Premium is on',
  },
  usage: '{{itemCount, number}} of {{limit}} items used',
  reasons: { addItem: 'This item needs more room', import: 'This import needs more room' },
  benefits: {
    unlimited: 'Add and import as many items as you like',
    itemsStay: 'Your items stay, even if you cancel',
    noAds: 'No ads and no account, as always',
  },
  plans: { monthly: 'Monthly', yearly: 'Yearly' },
  prices: { monthly: '{{price}} / month', yearly: '{{price}} / year' },
  billingPeriods: { monthly: 'Billed every month', yearly: 'Billed every year' },
  recurringPrices: { monthly: '{{price}} a month', yearly: '{{price}} a year' },
  saving: 'Save {{percent}}%',
  startTrial: 'Start 2-week free trial',
  subscribe: 'Subscribe',
  trialDisclosure:
    'Free for 2 weeks, then {{price}}. Renews automatically until you cancel in your store account.',
  disclosure: '{{price}}. Renews automatically until you cancel in your store account.',
  restore: 'Restore purchases',
  terms: 'Terms',
  privacy: 'Privacy',
  manage: 'Manage subscription',
  loadingPrices: 'Loading prices',
  waitingForStore: 'Waiting for the store',
  periodEnds: { trial: 'Free until {{date}}', active: 'Paid through {{date}}' },
  resumeAddItem: 'Premium is on. Tap Save to add your item.',
  resumeImport: 'Premium is on. Tap Confirm to import.',
  notices: {
    network: {
      title: 'Connect to purchase',
      message: "We can't reach the store right now. Your plan and your items stay as they are.",
    },
    storeUnavailable: {
      title: "The store isn't available",
      message: "Check that you're signed in to your phone's app store.",
    },
    cancelled: { title: 'Purchase cancelled', message: 'Nothing has changed.' },
    refused: {
      title: "The purchase didn't go through",
      message: 'Nothing has changed. Check the payment method in your store account.',
    },
    pending: {
      title: 'Waiting for approval',
      message: 'Premium starts once the purchase is approved or paid.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account has no current subscription.',
    },
  },
} as const;
