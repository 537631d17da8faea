import type { home as english } from '../en/home';

export const home: typeof english = {
  daysLeft_one: 'あと1日',
  daysLeft_other: 'あと{{count}}日',
  lastDay: '最終日',
  ended: '終了',
  headline: {
    paired: 'ふたりの家事は\n合計<accent>{{amount}}</accent>',
    lone: 'ここまでの家事は\n合計<accent>{{amount}}</accent>',
    fresh: '{{name, honorific}}、\n<accent>始めましょう</accent>',
    unpaid: '{{name, honorific}}、\n<accent>おつかれさま</accent>',
  },
  effect: {
    self: 'あなたの負担が{{amount}}軽くなります。',
    partner: '{{name, honorific}}の負担が{{amount}}軽くなります。',
    none: '今のところ、負担の増減はありません。',
  },
  invite: 'パートナーを招待',
  quickLog: '{{chore}}を記録',
  quickLogDue: '{{chore}}を記録（そろそろ）',
  duePeriod: {
    title: '精算しましょう',
    description: '{{period}}の分',
  },
  empty: '最初の家事を記録しましょう',
  logChore: '家事を記録',
  allEntries: 'すべての記録を見る',
};
