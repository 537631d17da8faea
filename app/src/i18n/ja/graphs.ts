import type { graphs as english } from '../en/graphs';

export const graphs: typeof english = {
  label: 'グラフ',
  headline: {
    unknown: '毎日の家事の\n<accent>積み重ね</accent>',
    day: {
      empty: 'この<accent>7日間</accent>の\n報酬はありません',
      tied: 'いちばん忙しい日が\n<accent>{{total}}日</accent>ありました',
      current: 'いちばん忙しいのは\n<accent>今日</accent>です',
      past: 'いちばん忙しい日は\n<accent>{{name}}</accent>でした',
    },
    week: {
      empty: 'この<accent>6週間</accent>の\n報酬はありません',
      tied: 'いちばん忙しい週が\n<accent>{{total}}週</accent>ありました',
      current: 'いちばん忙しいのは\n<accent>今週</accent>です',
      past: 'いちばん忙しい週は\n<accent>{{name}}</accent>',
    },
    month: {
      empty: 'この<accent>6か月</accent>の\n報酬はありません',
      tied: 'いちばん忙しい月が\n<accent>{{total}}か月</accent>ありました',
      current: 'いちばん忙しいのは\n<accent>今月</accent>です',
      past: 'いちばん忙しい月は\n<accent>{{name}}</accent>でした',
    },
  },
  intervalLabel: '集計の単位',
  intervals: { day: '日', week: '週', month: '月' },
  monthRange: '{{startYear}}{{startMonth}}〜{{endYear}}{{endMonth}}',
  earlier: '前へ',
  later: '次へ',
  summary: '{{subject}}：{{values}}',
  separator: '、',
  earningsEmpty: 'この期間の報酬はありません',
  empty: '家事を記録すると、\nここにグラフが表示されます',
  counts: {
    heading: '家事の内訳',
    periodLabel: '期間：{{period}}',
    periodTitle: '<accent>期間</accent>を選ぶ',
    currentPeriod: '現在の期間',
    summary_one: '家事は全部で{{count}}回',
    summary_other: '家事は全部で{{count}}回',
    other: 'その他',
    earned: 'この期間の報酬',
    empty: 'この期間の記録はありません',
  },
};
