export const auth = {
  fields: {
    name: 'Your name',
    nameHint: 'This is what your partner sees.',
    email: 'Email',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least {{min}} characters.',
  },
  validation: {
    nameRequired: 'Enter a name.',
    emailRequired: 'Enter your email.',
    emailInvalid: "That doesn't look like an email address. It should read like name@example.com.",
    passwordRequired: 'Enter your password.',
    passwordTooShort: 'Use at least {{min}} characters.',
    passwordTooLong:
      'That is too long. Use up to {{max}} letters, or fewer with accents, Japanese or emoji.',
    resetCodeInvalid: 'Enter the 6 digits from the email.',
  },
  signIn: {
    tagline: 'Housework counts. Split the bills like it does.',
    submit: 'Sign in',
    forgot: 'Forgot it?',
    newHere: 'New here?',
    createAccount: 'Create an account',
    expired:
      "You've been signed out. Sign in again and any chores waiting on this phone will sync.",
  },
  createAccount: {
    label: 'Create account',
    title: 'First, a little <accent>about you</accent>.',
    description: 'You each have your own account. You pair up in the next step.',
    submit: 'Create account',
  },
  forgotPassword: {
    label: 'Forgot password',
    title: "Let's get you <accent>back in</accent>.",
    description: "Enter your account's email and we'll send you a code.",
    submit: 'Send code',
  },
  resetPassword: {
    title: 'Check your <accent>inbox</accent>.',
    description: 'If {{email}} has an account, a 6-digit code is on its way.',
    code: 'Code from the email',
    submit: 'Set password and sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
  },
};
