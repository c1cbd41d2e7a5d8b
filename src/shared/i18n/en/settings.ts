export const settings = {
  reminders: 'Reminders',
  notifications: 'Notifications',
  permissionStatuses: { granted: 'On', denied: 'Off', undetermined: 'Not set up' },
  stockCheck: 'Stock check',
  stockCheckHint: 'Reminds you to open the app after 75 days',
  unusedApp: {
    row: 'Keep reminders working',
    message:
      "Android pauses apps that you haven't opened for a few months, and their reminders stop too.",
    openStep: "Open Nutshelf's settings with the button below.",
    switchStep:
      'Turn off "Pause app activity if unused". Some phones call it "Manage app if unused".',
    open: 'Open app settings',
  },
  systemSettingsFailed: "Couldn't open your phone's settings. Open them from the home screen.",
  permissionFailed: "Couldn't turn on notifications. Please try again.",
  family: 'Family',
  share: 'Share your list',
  import: 'Import a share code',
  print: 'Print your list',
  plan: 'Plan',
  planStatuses: { free: 'Free plan', trial: 'Free trial', active: 'Active', expired: 'Ended' },
  itemUsage: '{{itemCount, number}} of {{limit}} items',
  about: 'About',
  version: 'Version',
} as const;
