export const forms = {
  tooLong: 'Use {{max}} characters or fewer. This has {{length}}.',
  controlCharacter: 'That contains a tab or another hidden character. Type it again.',
  items: {
    add: 'Add an item',
    nameRequired: 'Give this item a name.',
    limit: 'You can add up to {{max}} items.',
    sumTooLarge: 'The items add up to more than {{max}}.',
  },
};
