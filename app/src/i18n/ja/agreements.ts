import type { agreements as english } from '../en/agreements';

export const agreements: typeof english = {
  agree: '同意する',
  change: '変更する',
  next: '次の変更',
  agreed: '同意しました。',
  position: '{{label}} · {{position}}/{{total}}',
  labels: {
    choreCreated: '{{name}}さんが家事を追加',
    valueChanged: '{{name}}さんが金額を変更',
    rulesChanged: '{{name}}さんがルールを変更',
    valueAndRulesChanged: '{{name}}さんが金額とルールを変更',
    costChanged: '{{name}}さんが必要経費を変更',
  },
  amount: '{{subject}}　<accent>{{amount}}</accent>',
  amountChange: '{{subject}}　{{previousAmount}} → <accent>{{amount}}</accent>',
  ownCosts: 'あなたの月額',
  memberCosts: '{{name}}さんの月額',
  rules: '「{{note}}」',
  noRules: 'ルールなし',
  rulesChange: '{{previousRules}} → {{rules}}',
};
