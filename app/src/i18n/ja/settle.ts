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
    in: { self: 'あなたの手取り', partner: '{{name, honorific}}の手取り' },
    pay: { self: 'あなたの必要経費', partner: '{{name, honorific}}の必要経費' },
    total: '生活費の合計',
  },
  placeholders: { in: '税引き後', pay: 'なし', total: 'この期間の金額' },
  items: {
    start: '内訳を入力',
    sheetLabel: '生活費の内訳',
    sheetTitle: '何の<accent>費用</accent>ですか？',
    name: '項目名',
    namePlaceholder: '家賃、食費、電気代など',
    unnamed: '名称未設定',
    amount: '金額',
    payer: '支払い元',
    joint: '家計',
    payerHint: 'どちらかが立て替えた分は、その人の支払いから差し引かれます。',
    paidBy: {
      joint: '家計から支払い',
      self: 'あなたが立て替え',
      partner: '{{name, honorific}}が立て替え',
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
      pays: '{{name, honorific}}の負担',
      receives: '{{name, honorific}}の受け取り',
      negative: '{{name, honorific}}の負担額はマイナスのため、家計から{{amount}}を受け取ります。',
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
    message: 'まだ同意していない変更があります（{{subjects}}）。このまま精算もできます。',
    messageWithOthers:
      'まだ同意していない変更があります（{{subjects}}、ほか{{otherCount}}件）。このまま精算もできます。',
    separator: '、',
    costs: { self: 'あなたの必要経費', partner: '{{name, honorific}}の必要経費' },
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
    done: '{{period}}をスキップしました',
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
      text: '手取りの割合は、あなたが{{ownPercentage}}%、{{name, honorific}}が{{partnerPercentage}}%。生活費{{total}}を、あなた{{ownAmount}}、{{name, honorific}}{{partnerAmount}}に分けます。',
      missing: '生活費を手取りの割合で分けます。手取りが全体の60%なら、生活費の60%が出発点です。',
    },
    costs: {
      title: '必要経費を分け合う',
      self: 'あなたは{{ownAmount}}、{{name, honorific}}は{{partnerAmount}}。差額{{difference}}の半分の{{adjustment}}が、あなたの負担から{{name, honorific}}の負担に移ります。',
      partner:
        'あなたは{{ownAmount}}、{{name, honorific}}は{{partnerAmount}}。差額{{difference}}の半分の{{adjustment}}が、{{name, honorific}}の負担からあなたの負担に移ります。',
      equal: 'ふたりで必要と認めた個人の出費です。どちらも{{ownAmount}}なので、調整はありません。',
    },
    chores: {
      title: '家事を反映する',
      self: 'あなたの家事は{{ownAmount}}分、{{name, honorific}}は{{partnerAmount}}分。差額{{difference}}の半分の{{adjustment}}が、あなたの負担から{{name, honorific}}の負担に移ります。',
      partner:
        'あなたの家事は{{ownAmount}}分、{{name, honorific}}は{{partnerAmount}}分。差額{{difference}}の半分の{{adjustment}}が、{{name, honorific}}の負担からあなたの負担に移ります。',
      equal: 'どちらも{{ownAmount}}分なので、調整はありません。',
    },
    half: {
      label: 'よくある質問',
      title: 'なぜ<accent>半分</accent>なの？',
      text: '家事はふたりのためのものなので、半分ずつ持ちます。{{value}}の家事をすると、あなたの負担は{{half}}減り、{{name, honorific}}の負担は{{half}}増えて、ちょうど{{value}}の差になります。',
    },
  },
};
