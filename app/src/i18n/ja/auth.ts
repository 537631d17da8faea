import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  fields: {
    name: 'お名前',
    nameHint: 'パートナーに表示される名前です。',
    email: 'メールアドレス',
    password: 'パスワード',
    newPassword: '新しいパスワード',
    passwordHint: '{{min}}文字以上で入力してください。',
  },
  validation: {
    nameRequired: '名前を入力してください。',
    emailRequired: 'メールアドレスを入力してください。',
    emailInvalid: 'メールアドレスの形式を確認してください（例：name@example.com）。',
    passwordRequired: 'パスワードを入力してください。',
    passwordTooShort: '{{min}}文字以上にしてください。',
    passwordTooLong:
      '長すぎます。半角{{max}}文字以内にしてください（全角は1文字を3文字と数えます）。',
    resetCodeInvalid: 'メールに記載された6桁の数字を入力してください。',
  },
  signIn: {
    tagline: '家事の頑張りも、\n家計の分担に',
    submit: 'ログイン',
    forgot: 'お忘れですか？',
    newHere: 'はじめての方は',
    createAccount: 'アカウントを作成',
    expired: 'ログインの有効期限が切れました。もう一度ログインすると、未同期の記録も送信されます。',
  },
  createAccount: {
    label: 'アカウント作成',
    title: 'まずは、\n<accent>あなたのこと</accent>から',
    description: 'アカウントはひとりずつ作ります。次の画面でパートナーとつながれます。',
    submit: 'アカウントを作成する',
  },
  forgotPassword: {
    label: 'パスワードの再設定',
    title: 'パスワードを\n<accent>再設定</accent>しましょう',
    description: '登録したメールアドレスに確認コードを送ります。',
    submit: 'コードを送信',
  },
  resetPassword: {
    title: '<accent>メール</accent>を\nご確認ください',
    description: '{{email}} が登録済みの場合、6桁の確認コードが届きます。',
    code: '確認コード',
    submit: '再設定してログイン',
    resend: 'コードを再送信',
    resent: '新しいコードを送信しました',
  },
};
