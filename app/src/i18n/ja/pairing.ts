import type { pairing as english } from '../en/pairing';

export const pairing: typeof english = {
  start: {
    label: 'ようこそ、{{name, honorific}}',
    title: '<accent>ふたり</accent>で始めましょう',
    description: 'どちらかが世帯を作成し、もうひとりは招待コードで参加します。',
    createSection: '先に始める方',
    create: '世帯を作成する',
    joinSection: '招待された方',
    join: '招待コードを入力する',
    signedInAs: '{{email}} でログイン中',
  },
  invite: {
    label: '世帯の準備ができました',
    title: '<accent>パートナー</accent>を\n招待しましょう',
    code: '招待コード',
    validUntilToday: '24時間有効（今日 {{time}} まで）',
    validUntilTomorrow: '24時間有効（明日 {{time}} まで）',
    expired: '有効期限が切れました',
    missing: 'コードを発行して\n招待しましょう',
    copy: 'コピー',
    copied: 'コードをコピーしました',
    renew: '新しいコードを発行',
    renewed: '新しいコードを発行しました。以前のコードは使えません。',
    shareMessage:
      'Evenkeepで一緒に家事を記録しませんか？ 招待コードは {{code}} です。アプリをお持ちなら、こちらから開けます {{link}}',
    wait: '待っている間も、家事を記録できます。',
    goHome: 'ホームへ',
    joinedLabel: '{{name, honorific}}が参加しました',
    joinedHint: 'まずは家事の一覧を見て、それぞれの金額をふたりで決めましょう。',
    joinedTitle: '今日から、\n<accent>ふたり</accent>で',
  },
  join: {
    label: '世帯に参加',
    title: '<accent>招待コード</accent>を入力',
    hint: 'パートナーの「設定」で確認できます。',
    submit: '参加する',
    invalid: 'コードは英数字6文字です。',
    leftBehind: '参加すると失われるもの',
    confirmTitle: 'いまの世帯を削除して\n参加しますか？',
    confirmMessage:
      'いまの世帯の家事・記録・必要経費は引き継がれず、削除されます。元には戻せません。',
    confirm: '削除して参加する',
    alreadyPaired: 'すでにパートナーと世帯を共有しています',
    alreadyPairedHint: '別の世帯に参加するには、先に「設定」から退出してください。',
  },
};
