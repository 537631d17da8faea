export const settle = {
  label: 'Settle',
  title: {
    ended: 'Time to <accent>even up</accent>.',
    inactive: 'Keep things <accent>even</accent>.',
    current: 'The split <accent>so far</accent>.',
  },
  openHistory: 'History',
  switcher: {
    label: 'Settle · {{period}}',
    hint: 'Choose another period',
    title: 'Which <accent>period</accent>?',
    ended: 'Ready to settle',
    current: 'Still running',
    skipped: 'Skipped',
  },
  lone: {
    message: 'Invite your partner.',
    description: 'It takes two to settle. The chores you log until then still count.',
    action: 'Get the invite code',
  },
  fields: {
    in: { self: 'Your take-home', partner: "{{name}}'s take-home" },
    pay: { self: 'Your essentials', partner: "{{name}}'s essentials" },
    total: 'Household budget',
  },
  placeholders: { in: 'After tax', pay: 'None', total: 'For this period' },
  items: {
    start: 'Add items',
    sheetLabel: 'Budget item',
    sheetTitle: "What's in the <accent>budget</accent>?",
    name: 'Name',
    namePlaceholder: 'Rent, groceries, power…',
    unnamed: 'Unnamed item',
    amount: 'Amount',
    payer: 'Paid by',
    joint: 'Joint',
    payerHint: 'What one of you has already paid comes off what they still owe.',
    paidBy: {
      joint: 'From the joint budget',
      self: 'You already paid',
      partner: '{{name}} already paid',
    },
    remove: 'Remove',
  },
  share: {
    self: {
      pays: 'You pay',
      receives: 'You receive',
      negative: 'Your share is below zero, so the household budget pays you {{amount}}.',
    },
    partner: {
      pays: '{{name}} pays',
      receives: '{{name}} receives',
      negative: "{{name}}'s share is below zero, so the household budget pays {{name}} {{amount}}.",
    },
  },
  breakdown: {
    income: 'By income',
    incomeMissing: 'Waiting for your figures',
    costs: 'Essential costs',
    editCosts: 'Edit essential costs',
    chores: 'Chores',
    rounding: 'Rounding',
    pair: '{{first}} and {{second}}',
  },
  unagreed: {
    message: 'Not agreed yet: {{subjects}}. You can still settle.',
    messageWithOthers:
      'Not agreed yet: {{subjects}} and {{otherCount}} more. You can still settle.',
    separator: ', ',
    costs: { self: 'your essential costs', partner: "{{name}}'s essential costs" },
    review: 'Take a look',
  },
  correction: "You're correcting this settlement. The earlier result stays in History.",
  confirm: 'Confirm',
  blocked: {
    invalid: 'Check the figures above.',
    total: 'Enter the household budget.',
    offline: 'Settling needs a connection. Your figures will be here.',
    notStarted: 'You can settle this period from {{date}}.',
  },
  early: {
    title: 'Settle <accent>early</accent>?',
    message_one:
      'This period still has 1 day to go. Chores you log from now on will count toward the next one.',
    message_other:
      'This period still has {{count}} days to go. Chores you log from now on will count toward the next one.',
    lastDay: 'This period ends tonight. Chores you log from now on will count toward the next one.',
    confirm: 'Settle now',
    cancel: 'Not yet',
  },
  skip: {
    action: 'Skip this period',
    done: 'Skipped {{period}}.',
    message: 'This period was skipped.',
    description: 'Its chores are still in your graphs, and nobody owes anything for it.',
    undo: 'Settle it after all',
  },
  settled: {
    message: 'This period is settled.',
    action: 'See the result',
  },
  explanation: {
    action: 'How this works',
    title: 'Fair, in <accent>three steps</accent>.',
    close: 'Got it',
    income: {
      title: 'Start from income',
      text: 'You bring home {{ownPercentage}}% and {{name}} {{partnerPercentage}}%, so the {{total}} budget starts as {{ownAmount}} for you and {{partnerAmount}} for {{name}}.',
      missing:
        'The budget is first split the way your incomes are: bring home 60%, and you start with 60% of it.',
    },
    costs: {
      title: 'Share essential costs',
      self: "Yours are {{ownAmount}} and {{name}}'s are {{partnerAmount}}. You share the {{difference}} gap evenly, so {{adjustment}} moves from your share to {{name}}'s.",
      partner:
        "Yours are {{ownAmount}} and {{name}}'s are {{partnerAmount}}. You share the {{difference}} gap evenly, so {{adjustment}} moves from {{name}}'s share to yours.",
      equal:
        'These are personal costs you both agree are needed. Yours are the same, {{ownAmount}} each, so nothing moves.',
    },
    chores: {
      title: 'Count the chores',
      self: "You earned {{ownAmount}} and {{name}} {{partnerAmount}}. Half of the {{difference}} gap, {{adjustment}}, moves from your share to {{name}}'s.",
      partner:
        "You earned {{ownAmount}} and {{name}} {{partnerAmount}}. Half of the {{difference}} gap, {{adjustment}}, moves from {{name}}'s share to yours.",
      equal: 'You each earned {{ownAmount}}, so nothing moves.',
    },
    half: {
      label: 'Good to know',
      title: 'Why only <accent>half</accent>?',
      text: 'A chore is done for both of you, so you each cover half. Do a {{value}} chore and you pay {{half}} less while {{name}} pays {{half}} more: {{value}} between you.',
    },
  },
};
