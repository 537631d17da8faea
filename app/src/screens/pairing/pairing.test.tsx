import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { fillFields, pressButton, pressControl } from '@/testing/forms';
import {
  buildHousehold,
  buildLoneHousehold,
  buildPartner,
  buildUser,
  createMemoryApi,
  INVITE_CODE,
  KEN_ID,
  renderApp,
} from '@/testing/renderApp';

const expiredAt = '2026-01-01T00:00:00.000Z';

/** Mia has a household of her own, and Ken has none. */
function createLoneApi(householdOverrides = {}) {
  return createMemoryApi({
    users: [buildUser(), buildPartner({ householdId: null })],
    household: buildLoneHousehold(householdOverrides),
  });
}

async function submitCode(inviteCode: string) {
  await fillFields({ 'Invite code': inviteCode });
  await pressButton('Join household');
}

describe('creating a household', () => {
  it('leads to the invite code', async () => {
    await renderApp({ api: createLoneApi(), userId: KEN_ID });

    await pressButton('Create a household');

    expect(await screen.findByText(INVITE_CODE)).toBeOnTheScreen();
  });

  it('sends the picked currency with its digits', async () => {
    const { api } = await renderApp({ api: createLoneApi(), userId: KEN_ID });
    await pressButton(/Currency/);
    await fillFields({ Search: 'kuwait' });
    await pressControl('radio', /KWD/);

    await pressButton('Create a household');

    expect(api.getRequests('POST /households')[0].body).toMatchObject({
      currency: 'KWD',
      currencyDigits: 3,
    });
  });

  it('says that it needs a connection', async () => {
    const { setOnline } = await renderApp({ api: createLoneApi(), userId: KEN_ID });
    await setOnline(false);

    await pressButton('Create a household');

    expect(screen.getByRole('alert')).toHaveTextContent(/offline/);
  });

  it('carries on when only the response was lost', async () => {
    const { api } = await renderApp({ api: createLoneApi(), userId: KEN_ID });
    api.loseResponse('POST /households');

    await pressButton('Create a household');

    expect(await screen.findByText(INVITE_CODE)).toBeOnTheScreen();
  });
});

describe('the invite', () => {
  it('copies the code', async () => {
    const setString = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
    await renderApp({ api: createLoneApi(), route: 'Invite' });

    await pressButton('Copy');

    expect(setString).toHaveBeenCalledWith(INVITE_CODE);
  });

  it('shares a link that holds the code', async () => {
    const { services } = await renderApp({ api: createLoneApi(), route: 'Invite' });

    await pressButton('Share');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`evenkeep://join/${INVITE_CODE}`),
    );
  });

  it('replaces an expired code on request', async () => {
    await renderApp({ api: createLoneApi({ inviteExpiresAt: expiredAt }), route: 'Invite' });
    await screen.findByText('This code has expired.');

    await pressButton('Make a new code');

    expect(await screen.findByText('P3WZ8N')).toBeOnTheScreen();
  });

  it('welcomes the partner as they join', async () => {
    const { api, emitEvent } = await renderApp({ api: createLoneApi(), route: 'Invite' });
    api.state.household = buildHousehold();

    await emitEvent({ type: 'household_changed', actorId: KEN_ID });

    expect(await screen.findByText('Ken has joined')).toBeOnTheScreen();
  });
});

describe('joining', () => {
  it('accepts lower case, a hyphen and full-width characters', async () => {
    await renderApp({
      api: createLoneApi({ inviteCode: 'K7M4QX' }),
      userId: KEN_ID,
      route: 'Join',
    });

    await submitCode(' ｋ７m-4qx');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  it.each([
    ['too short', 'K7M', /6 letters or digits/],
    ['unknown', 'ZZZZZZ', /don't know that code/],
    ['expired', INVITE_CODE, /^Code expired/],
  ])('says that a code is %s', async (_description, inviteCode, expectedMessage) => {
    await renderApp({
      api: createLoneApi({ inviteExpiresAt: expiredAt }),
      userId: KEN_ID,
      route: 'Join',
    });

    await submitCode(inviteCode);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('leads to Home when only the response was lost', async () => {
    const { api } = await renderApp({ api: createLoneApi(), userId: KEN_ID, route: 'Join' });
    api.loseResponse('POST /households/join');

    await submitCode(INVITE_CODE);

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  it('takes the code from a link', async () => {
    await renderApp({
      api: createLoneApi(),
      userId: KEN_ID,
      route: 'Join',
      params: { inviteCode: INVITE_CODE },
    });

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(INVITE_CODE);
  });

  it('warns a lone member before sending anything', async () => {
    const { api } = await renderApp({ api: createLoneApi(), route: 'Join' });

    await submitCode('ZZZZZZ');

    expect(screen.getByText('Delete this household and join theirs?')).toBeOnTheScreen();
    expect(api.getRequests('POST /households/join')).toEqual([]);
  });

  it("gives up a lone member's household after the warning", async () => {
    const { api } = await renderApp({ api: createLoneApi(), route: 'Join' });
    await submitCode('ZZZZZZ');

    await pressButton('Delete and join');

    expect(api.getRequests('POST /households/join')[0].body.leaveCurrentHousehold).toBe(true);
  });

  it('takes no code from a paired user', async () => {
    await renderApp({ route: 'Join' });

    expect(screen.getByText('You already share a household.')).toBeOnTheScreen();
  });
});
