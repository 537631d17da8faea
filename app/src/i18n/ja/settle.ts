import type { settle as english } from '../en/settle';

export const settle: typeof english = {
  label: '精算',
  title: {
    ended: '<accent>精算</accent>しましょう',
    inactive: 'ふたりの<accent>精算</accent>',
    current: '<accent>ここまで</accent>の分担',
  },
  openHistory: '精算の履歴',
  switcher: {
    label: '精算 · {{period}}',
    hint: 'ほかの期間を選びます',
    title: '<accent>期間</accent>を選ぶ',
    ended: '精算できます',
    current: '進行中',
    skipped: 'スキップ済み',
  },
  lone: {
    message: 'パートナーを招待しましょう',
    description: '精算はふたりそろってから。それまでに記録した家事も反映されます。',
    action: '招待コードを見る',
  },
  fields: {
    in: { self: 'あなたの手取り', partner: '{{name}}の手取り' },
    pay: { self: 'あなたの必要経費', partner: '{{name}}の必要経費' },
    total: '生活費の合計',
  },
  items: {
    start: '内訳を入力',
    add: '項目を追加',
    limit: '項目は{{max}}件まで追加できます。',
    sheetLabel: '生活費の内訳',
    sheetTitle: '何の<accent>費用</accent>ですか？',
    name: '項目名',
    namePlaceholder: '家賃、食費、電気代など',
    nameRequired: '項目名を入力してください。',
    nameTooLong: '{{max}}文字以内で入力してください。',
    unnamed: '名称未設定',
    amount: '金額',
    sumTooLarge: '項目の合計が{{max}}を超えています。',
    payer: '支払った人',
    joint: '共通の家計',
    payerHint: 'どちらかが立て替えた分は、その人の支払いから差し引かれます。',
    paidBy: {
      joint: '共通の家計から',
      self: 'あなたが立て替え',
      partner: '{{name}}が立て替え',
    },
    remove: '削除',
  },
  share: {
    self: {
      pays: 'あなたの負担',
      receives: 'あなたの受け取り',
      negative: 'あなたの負担額はマイナスのため、家計から{{amount}}を受け取ります。',
    },
    partner: {
      pays: '{{name}}の負担',
      receives: '{{name}}の受け取り',
      negative: '{{name}}の負担額はマイナスのため、家計から{{amount}}を受け取ります。',
    },
  },
  breakdown: {
    income: '収入に応じて',
    incomeMissing: '金額を入力すると表示されます',
    costs: '必要経費',
    editCosts: '必要経費を編集します',
    chores: '家事',
    rounding: '端数調整',
    pair: '{{first}}と{{second}}',
  },
  unagreed: {
    message: 'まだ合意していない変更があります（{{subjects}}）。このまま精算もできます。',
    messageWithOthers:
      'まだ合意していない変更があります（{{subjects}}、ほか{{otherCount}}件）。このまま精算もできます。',
    separator: '、',
    costs: { self: 'あなたの必要経費', partner: '{{name}}の必要経費' },
    review: '確認する',
  },
  correction: 'この精算を修正しています。前回の結果は履歴に残ります。',
  confirm: '確定する',
  blocked: {
    invalid: '入力内容を確認してください。',
    total: '生活費の合計を入力してください。',
    offline: '精算には通信が必要です。入力した金額はそのまま残ります。',
    notStarted: 'この期間は{{date}}から精算できます。',
  },
  early: {
    title: '<accent>早めに</accent>\n精算しますか？',
    message_one:
      'この期間はあと{{count}}日あります。これから記録する家事は、次の期間の分になります。',
    message_other:
      'この期間はあと{{count}}日あります。これから記録する家事は、次の期間の分になります。',
    lastDay: 'この期間は今日までです。これから記録する家事は、次の期間の分になります。',
    confirm: '今すぐ精算する',
    cancel: 'あとで',
  },
  skip: {
    action: '今回はスキップ',
    done: '{{period}}をスキップしました。',
    message: 'この期間はスキップしました',
    description: '家事の記録はグラフに残ります。支払いは発生しません。',
    undo: 'やっぱり精算する',
  },
  settled: {
    message: 'この期間は精算済みです',
    action: '結果を見る',
  },
  explanation: {
    action: '計算のしくみ',
    title: '<accent>3ステップ</accent>で公平に',
    close: 'わかりました',
    income: {
      title: 'まず収入の割合で分ける',
      text: '手取りの割合は、あなたが{{ownPercentage}}%、{{name}}が{{partnerPercentage}}%。生活費{{total}}を、あなた{{own}}、{{name}}{{partners}}に分けます。',
      missing: '生活費を手取りの割合で分けます。手取りが全体の60%なら、生活費の60%が出発点です。',
    },
    costs: {
      title: '必要経費を分け合う',
      self: 'あなたは{{own}}、{{name}}は{{partners}}。差額{{difference}}の半分の{{adjustment}}が、あなたの負担から{{name}}の負担に移ります。',
      partner:
        'あなたは{{own}}、{{name}}は{{partners}}。差額{{difference}}の半分の{{adjustment}}が、{{name}}の負担からあなたの負担に移ります。',
      equal: 'ふたりで必要と認めた個人の出費です。どちらも{{own}}なので、調整はありません。',
    },
    chores: {
      title: '家事を反映する',
      self: 'あなたの家事は{{own}}分、{{name}}は{{partners}}分。差額{{difference}}の半分の{{adjustment}}が、あなたの負担から{{name}}の負担に移ります。',
      partner:
        'あなたの家事は{{own}}分、{{name}}は{{partners}}分。差額{{difference}}の半分の{{adjustment}}が、{{name}}の負担からあなたの負担に移ります。',
      equal: 'どちらも{{own}}分なので、調整はありません。',
    },
    half: {
      label: 'よくある質問',
      title: 'なぜ<accent>半分</accent>なの？',
      text: '家事はふたりのためのものなので、半分ずつ持ちます。{{value}}の家事をすると、あなたの負担は{{half}}減り、{{name}}の負担は{{half}}増えて、ちょうど{{value}}の差になります。',
    },
  },
};
