import type { agreements as english } from '../en/agreements';

export const agreements: typeof english = {
  agree: '同意する',
  change: '変更する',
  next: '次の変更',
  agreed: '同意しました',
  waiting: '{{name, honorific}}の同意待ち',
  notice: '変更はすぐに反映され、{{name, honorific}}に同意のお願いが届きます。',
  position: '{{label}} · {{position}}/{{total}}',
  labels: {
    choreCreated: '{{name, honorific}}が家事を追加',
    valueChanged: '{{name, honorific}}が金額を変更',
    rulesChanged: '{{name, honorific}}がルールを変更',
    valueAndRulesChanged: '{{name, honorific}}が金額とルールを変更',
    costChanged: '{{name, honorific}}が必要経費を変更',
  },
  amount: '{{subject}}　<accent>{{amount}}</accent>',
  amountChange: '{{subject}}　{{previousAmount}} → <accent>{{amount}}</accent>',
  ownCosts: 'あなたの月額',
  memberCosts: '{{name, honorific}}の月額',
  rules: '「{{note}}」',
  noRules: 'ルールなし',
  rulesChange: '{{previousRules}} → {{rules}}',
};
