export const formats = {
  amountError: {
    empty: 'Enter an amount.',
    negative: "An amount can't be negative.",
    other_currency: 'Enter the amount in {{currency}}.',
    characters: 'Use digits only, like {{example}}.',
    separators: 'Check the commas, dots and spaces. Write it like {{example}}.',
    no_decimals: 'Use a whole number. {{currency}} has no decimals.',
    too_many_decimals: 'Use at most {{digits}} decimal places.',
    too_large: 'Enter {{max}} or less.',
    too_small: 'Enter {{min}} or more.',
  },
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  daysAgo: {
    today: 'today',
    yesterday: 'yesterday',
    earlier: '{{days}} days ago',
  },
};
