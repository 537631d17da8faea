import type { formats as english } from '../en/formats';

export const formats: typeof english = {
  amountError: {
    empty: '金額を入力してください。',
    negative: 'マイナスの金額は入力できません。',
    other_currency: '{{currency}}の金額で入力してください。',
    characters: '数字だけで入力してください（例：{{example}}）。',
    separators: 'カンマや小数点の位置を確認してください（例：{{example}}）。',
    no_decimals: '{{currency}}は整数で入力してください。',
    too_many_decimals: '小数点以下は{{digits}}桁までです。',
    too_large: '{{max}}以下で入力してください。',
    too_small: '{{min}}以上で入力してください。',
  },
  today: '今日',
  yesterday: '昨日',
  tomorrow: '明日',
  daysAgo: {
    today: '今日',
    yesterday: '昨日',
    earlier: '{{days}}日前',
  },
};
