export const home = {
  daysLeft_one: '1 day left',
  daysLeft_other: '{{count}} days left',
  lastDay: 'Last day',
  ended: 'Ended',
  // Each takes two lines, so that a period's first entry does not move the pills.
  headline: {
    paired: '<accent>{{amount}}</accent> of chores, done between you.',
    lone: '<accent>{{amount}}</accent> of chores, done so far.',
    fresh: 'A <accent>fresh start</accent>,\n{{name}}.',
    unpaid: 'Every bit <accent>counts</accent>,\n{{name}}.',
  },
  effect: {
    self: 'So far, chores take {{amount}} off your share.',
    partner: "So far, chores take {{amount}} off {{name}}'s share.",
    none: 'So far, chores leave the split as it is.',
  },
  invite: 'Invite your partner',
  quickLog: 'Log {{chore}}',
  quickLogDue: 'Log {{chore}}, due',
  duePeriod: {
    title: 'Ready to settle',
    description: '{{period}} has ended.',
  },
  empty: 'No chores yet – tap Log chore.',
  logChore: 'Log chore',
  allEntries: 'See all entries',
};
