import type { forms as english } from '../en/forms';

export const forms: typeof english = {
  tooLong: '{{max}}文字以内で入力してください（現在{{length}}文字）。',
  controlCharacter: 'タブなどの使えない文字が含まれています。入力し直してください。',
  items: {
    add: '項目を追加',
    nameRequired: '項目名を入力してください。',
    limit: '項目は{{max}}件まで追加できます。',
    sumTooLarge: '項目の合計が上限の{{max}}を超えています。',
  },
};
