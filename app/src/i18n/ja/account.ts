import type { account as english } from '../en/account';

export const account: typeof english = {
  currentPassword: '現在のパスワード',
  email: {
    label: 'メールアドレス',
    title: '<accent>メールアドレス</accent>を変更',
    description: '現在は {{email}} でログインしています。',
    newEmail: '新しいメールアドレス',
    submit: '変更する',
    changed: 'メールアドレスを変更しました',
  },
  password: {
    label: 'パスワードを変更',
    title: '<accent>パスワード</accent>を変更',
    description: 'ほかの端末からはログアウトされます。',
    submit: '変更する',
    changed: 'パスワードを変更しました',
  },
  export: {
    label: 'データの書き出し',
    title: '記録を<accent>手元に</accent>残す',
    description:
      'Excel、Numbers、Googleスプレッドシートで開けるCSVファイルです。時刻は世帯のタイムゾーンで書き出されます。',
    first: '先にデータを保存する',
    entries: '家事の記録を書き出す',
    entriesHint: '担当者・日時・金額',
    settlements: '精算の履歴を書き出す',
    settlementsHint: '収入・必要経費・負担額',
  },
  signOut: {
    label: 'ログアウト',
    title: 'ログアウトしますか？',
    message: '同期済みのデータはアカウントに残ります。この端末に保存されたデータは消去されます。',
  },
  consequences: {
    pending_one: 'この端末の未同期の変更{{count}}件は失われます。',
    pending_other: 'この端末の未同期の変更{{count}}件は失われます。',
    householdDeleted:
      'メンバーはあなただけのため、この世帯は家事の設定や履歴とともに削除されます。',
    entriesDeleted_one: 'あなたの記録{{count}}件は削除されます。',
    entriesDeleted_other: 'あなたの記録{{count}}件は削除されます。',
    unsettled: '未精算の家事が{{amount}}分あります。この金額はどちらの負担額にも反映されません。',
    accessLost: 'この世帯のデータは見られなくなり、あなたの必要経費は削除されます。',
    historyKept: '{{name, honorific}}には、あなたの名前のまま履歴が残ります。',
    historyAnonymised:
      '{{name, honorific}}には履歴が残り、あなたは「以前のパートナー」と表示されます。',
    accountDeleted: '名前、メールアドレス、パスワード、写真は削除され、元には戻せません。',
  },
  leave: {
    label: '世帯から退出',
    title: '<accent>退出</accent>する前に',
    confirmTitle: '世帯から\n退出しますか？',
    confirmMessage: 'もう一度参加するには、{{name, honorific}}の新しい招待コードが必要です。',
    confirmLastMessage: '世帯とすべてのデータが削除されます。元には戻せません。',
    confirm: '退出する',
  },
  delete: {
    label: 'アカウントを削除',
    title: '<accent>削除</accent>する前に',
    passwordHint: '本人確認のために入力してください。',
    submit: 'アカウントを削除する',
  },
};
