export const sync = {
  pending: 'Pending',
  offline: 'Offline. Showing saved data.',
  offlinePending_one: "Offline. 1 chore will sync when you're back.",
  offlinePending_other: "Offline. {{count}} chores will sync when you're back.",
  unreachable: "Can't reach Evenkeep. Showing saved data.",
  unreachablePending_one: "Can't reach Evenkeep. 1 chore will sync once it can.",
  unreachablePending_other: "Can't reach Evenkeep. {{count}} chores will sync once they can.",
  notice: {
    create: "{{chore}} wasn't saved. {{reason}}",
    edit: "Your change to {{chore}} wasn't saved. {{reason}}",
    delete: "{{chore}} wasn't deleted. {{reason}}",
    logNow: 'Log it now',
  },
  live: {
    entry_created: '{{name}} logged {{chore}}.',
    entry_updated: '{{name}} edited {{chore}}.',
    entry_deleted: '{{name}} deleted {{chore}}.',
    entry_thanked: '{{name}} said thanks for {{chore}}.',
  },
  push: {
    channelName: 'Household updates',
    promptLabel: 'Notifications',
    prompt: 'Hear when {{name}} gets something done?',
    allow: 'Turn on',
    decline: 'Not now',
  },
};
