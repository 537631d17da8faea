import { fireEvent, screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '@/testing/forms';
import {
  advanceTime,
  buildToken,
  buildUser,
  createMemoryApi,
  MIA_ID,
  PASSWORD,
  renderApp,
} from '@/testing/renderApp';

async function submitSignIn(email = 'mia@example.com', password = PASSWORD) {
  await fillFields({ Email: email, Password: password });
  await pressButton('Sign in');
}

describe('sign-in', () => {
  it('leads a paired user to Home', async () => {
    await renderApp({ userId: null });

    await submitSignIn();

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  it('accepts an email with spaces and full-width characters', async () => {
    const { api } = await renderApp({ userId: null });

    await submitSignIn(' ｍｉａ＠example.com ');

    expect(api.getRequests('POST /auth/signin')[0].body.email).toBe('mia@example.com');
  });

  it('keeps the email after a wrong password', async () => {
    await renderApp({ userId: null });

    await submitSignIn('mia@example.com', 'wrong password');

    expect(screen.getByRole('alert')).toHaveTextContent(/don't match/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('mia@example.com');
  });

  it('succeeds on a second try after a timeout', async () => {
    const { api } = await renderApp({ userId: null });
    api.timeOut('POST /auth/signin', { times: 1 });
    await submitSignIn();
    await screen.findByText('That took too long. Please try again.');

    await pressButton('Sign in');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('sends one request when the return key is pressed twice', async () => {
    const { api } = await renderApp({ userId: null });
    await fillFields({ Email: 'mia@example.com', Password: PASSWORD });

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await advanceTime(0);

    expect(api.getRequests('POST /auth/signin')).toHaveLength(1);
  });

  it('reveals the password on request', async () => {
    await renderApp({ userId: null });

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('account creation', () => {
  async function submitSignUp(fields = {}) {
    await renderApp({ userId: null, route: 'CreateAccount' });
    await fillFields({
      'Your name': 'Ana',
      Email: 'ana@example.com',
      Password: PASSWORD,
      ...fields,
    });
    await pressButton('Create account');
  }

  it('leads to Pairing', async () => {
    await submitSignUp();

    expect(await screen.findByText('Welcome, Ana')).toBeOnTheScreen();
  });

  it('counts an emoji as one character of the name', async () => {
    await submitSignUp({ 'Your name': '🧹'.repeat(20) });

    expect(await screen.findByText(`Welcome, ${'🧹'.repeat(20)}`)).toBeOnTheScreen();
  });

  it.each([
    ['a blank name', { 'Your name': '　 ' }, /Enter a name/],
    ['a name of 21 characters', { 'Your name': 'あ'.repeat(21) }, /20 characters or fewer/],
    ['a name with a NUL', { 'Your name': 'A\u0000na' }, /hidden character/],
    ['an email without a domain', { Email: 'ana@' }, /name@example.com/],
    ['an email that has an account', { Email: 'mia@example.com' }, /already has an account/],
    ['a password of 7 characters', { Password: '1234567' }, /at least 8/],
    ['a password of 75 bytes', { Password: 'あ'.repeat(25) }, /too long/],
  ])('names the cause for %s', async (_description, fields, expectedMessage) => {
    await submitSignUp(fields);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('password reset', () => {
  const confirmRoute = 'POST /auth/password-reset/confirm';

  async function requestResetCode() {
    const api = createMemoryApi();
    api.override('POST /auth/password-reset', () => undefined);
    await renderApp({ api, userId: null });
    await fillFields({ Email: 'mia@example.com' });
    await pressButton(/Forgot it/);
    await pressButton('Send code');
    return api;
  }

  async function submitReset(code: string) {
    await fillFields({ 'Code from the email': code, 'New password': 'a new password' });
    await pressButton('Set password and sign in');
  }

  it('sends the email from Sign-in with the code as plain digits', async () => {
    const api = await requestResetCode();
    api.override(confirmRoute, () => ({ token: buildToken(MIA_ID), user: buildUser() }));

    await submitReset('１２３ 456');

    expect(api.getRequests(confirmRoute)[0].body).toEqual({
      email: 'mia@example.com',
      code: '123456',
      password: 'a new password',
    });
  });

  it('says that a code is wrong', async () => {
    const api = await requestResetCode();
    api.refuse(confirmRoute, 400, 'reset_code_invalid');

    await submitReset('123456');

    expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });
});
