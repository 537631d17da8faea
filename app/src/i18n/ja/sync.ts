import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  pending: '同期待ち',
  offline: 'オフライン：保存済みの内容です',
  offlinePending_one: 'オフライン：1件が同期待ちです',
  offlinePending_other: 'オフライン：{{count}}件が同期待ちです',
  unreachable: '接続できません。保存済みの内容を表示しています。',
  unreachablePending_one: '接続できません。つながり次第、1件を同期します。',
  unreachablePending_other: '接続できません。つながり次第、{{count}}件を同期します。',
  notice: {
    create: '「{{chore}}」を保存できませんでした。{{reason}}',
    edit: '「{{chore}}」の変更を保存できませんでした。{{reason}}',
    delete: '「{{chore}}」を削除できませんでした。{{reason}}',
    logNow: '今の日時で記録',
  },
  live: {
    entry_created: '{{name, honorific}}が「{{chore}}」を記録しました',
    entry_updated: '{{name, honorific}}が「{{chore}}」を編集しました',
    entry_deleted: '{{name, honorific}}が「{{chore}}」を削除しました',
    entry_thanked: '{{name, honorific}}から「{{chore}}」にありがとうが届きました',
  },
  push: {
    channelName: '世帯のお知らせ',
    promptLabel: '通知',
    prompt: '{{name, honorific}}の記録を通知で受け取りますか？',
    allow: 'オンにする',
    decline: 'あとで',
  },
};
