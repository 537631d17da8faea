export const account = {
  currentPassword: 'Current password',
  email: {
    label: 'Email',
    title: 'Change your <accent>email</accent>.',
    description: 'You sign in with {{email}} now.',
    newEmail: 'New email',
    submit: 'Change email',
    changed: 'Email changed.',
  },
  password: {
    label: 'Change password',
    title: 'Choose a new <accent>password</accent>.',
    description: 'Your other phones will be signed out.',
    submit: 'Change password',
    changed: 'Password changed.',
  },
  export: {
    label: 'Export my data',
    title: 'Your records, <accent>to keep</accent>.',
    description:
      "CSV files that open in Excel, Numbers or Google Sheets. Times are in your household's time zone.",
    first: 'Take a copy first',
    entries: 'Export chore entries',
    entriesHint: 'Who did what, when, and its value',
    settlements: 'Export settlements',
    settlementsHint: 'Incomes, costs and shares',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Whatever has synced stays in your account. The copy on this phone is cleared.',
  },
  consequences: {
    pending_one: "1 change on this phone hasn't synced yet and will be lost.",
    pending_other: "{{count}} changes on this phone haven't synced yet and will be lost.",
    householdDeleted:
      "You're the only member, so this household is deleted, with its chores and history.",
    entriesDeleted_one: 'The chore you logged is deleted.',
    entriesDeleted_other: 'The {{count}} chores you logged are deleted.',
    unsettled:
      "You have {{amount}} of chores that aren't settled. They won't count toward anyone's share.",
    accessLost: 'You lose access to this household, and your essential costs are deleted.',
    historyKept: '{{name}} keeps the history, with your entries under your name.',
    historyAnonymised: '{{name}} keeps the history, where you appear as “Former partner”.',
    accountDeleted: "Your name, email, password and photo are deleted. This can't be undone.",
  },
  leave: {
    label: 'Leave household',
    title: 'Before you <accent>leave</accent>.',
    confirmTitle: 'Leave this household?',
    confirmMessage: 'To come back, you need a new invite code from {{name}}.',
    confirmLastMessage: "The household and everything in it is deleted. This can't be undone.",
    confirm: 'Leave',
  },
  delete: {
    label: 'Delete account',
    title: 'This one is <accent>for good</accent>.',
    passwordHint: "Enter your password to confirm that it's you.",
    submit: 'Delete my account',
  },
};
