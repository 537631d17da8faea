import type { common as english } from '../en/common';

export const common: typeof english = {
  back: '戻る',
  goBack: '前の画面へ',
  cancel: 'キャンセル',
  close: '閉じる',
  delete: '削除する',
  done: '完了',
  retry: '再試行',
  save: '保存する',
  saved: '保存しました',
  search: '検索',
  share: '共有',
  undo: '取り消す',
  you: 'あなた',
  formerPartner: '以前のパートナー',
  loading: '読み込み中',
  noMatches: '見つかりませんでした。別の言葉でお試しください。',
  showPassword: 'パスワードを表示',
  hidePassword: 'パスワードを隠す',
  tabs: {
    Home: 'ホーム',
    Chores: '家事',
    Graphs: 'グラフ',
    Settle: '精算',
    Settings: '設定',
  },
  loadFailed: {
    title: '読み込めませんでした',
    message: '通信環境を確認して、もう一度お試しください。',
  },
  offline: {
    title: 'オフラインです',
    message: '接続が戻ると、自動で読み込みます。',
  },
  crash: {
    title: '問題が発生しました',
    message: '記録した家事は保存されています。もう一度お試しください。',
  },
  discard: {
    title: '変更を破棄しますか？',
    message: '変更はまだ保存されていません。',
    confirm: '破棄する',
    cancel: '編集を続ける',
  },
};
