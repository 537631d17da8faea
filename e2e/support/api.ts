import { randomUUID } from 'node:crypto';

import type {
  ChoreType,
  ChoreTypeList,
  ChoreTypeRequest,
  CreateHouseholdRequest,
  Entry,
  EntryRequest,
  Household,
  Locale,
  Session,
  SettingsRequest,
} from '../../app/src/api/generated/api.schemas';
import { apiUrl, timeZone } from './settings';

/** An account on the real server, with a live session. */
export interface TestUser {
  userId: string;
  displayName: string;
  email: string;
  password: string;
  token: string;
}

/** Mia is partner 1 of the share formula and Ken is partner 2. */
export interface Couple {
  mia: TestUser;
  ken: TestUser;
}

export interface RecordedPush {
  userId: string;
  kind: string;
  choreName: string;
  title: string;
  message: string;
  entryId: string;
}

export interface RecordedMail {
  to: string;
  subject: string;
  body: string;
}

type Route = `${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`;

/** Calls a route such as "PUT /settings" as `user`, and throws on any status but 2xx. */
export async function callApi<Body = void>(
  user: TestUser | null,
  route: Route,
  body?: object,
): Promise<Body> {
  const [method, path] = route.split(' ');
  const response = await fetch(apiUrl + path, {
    method,
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(user && { Authorization: `Bearer ${user.token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${route} answered ${response.status}: ${text}`);
  return text === '' ? (undefined as Body) : JSON.parse(text);
}

function convertToTestUser({ token, user }: Session, password: string): TestUser {
  return { userId: user.id, displayName: user.displayName, email: user.email, password, token };
}

export function generateEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** Creates an account without a household. */
export async function createUser(displayName: string, locale: Locale = 'en'): Promise<TestUser> {
  const password = 'correct horse battery';
  const request = { email: generateEmail(), password, displayName, locale };
  return convertToTestUser(await callApi<Session>(null, 'POST /auth/signup', request), password);
}

/** Creates a JPY household, unless `overrides` names another currency. */
export function createHousehold(
  user: TestUser,
  overrides: Partial<CreateHouseholdRequest> = {},
): Promise<Household> {
  const request = { currency: 'JPY', currencyDigits: 0, timeZone, ...overrides };
  return callApi(user, 'POST /households', request);
}

/** Creates a paired JPY household that holds only the sample chores. */
export async function createCouple(
  locale: Locale = 'en',
  [firstName, secondName]: [string, string] = ['Mia', 'Ken'],
): Promise<Couple> {
  const [mia, ken] = await Promise.all([
    createUser(firstName, locale),
    createUser(secondName, locale),
  ]);
  const { inviteCode } = await createHousehold(mia);
  await callApi(ken, 'POST /households/join', { inviteCode });
  return { mia, ken };
}

/** Creates a private copy of the demo household, with its months of entries and settlements. */
export async function createDemoCouple(locale: Locale, currency: string): Promise<Couple> {
  const { password, members } = await callApi<{
    password: string;
    members: [{ email: string }, { email: string }];
  }>(null, 'POST /dev/demo-households', { locale, currency });
  const signInMember = async ({ email }: { email: string }): Promise<TestUser> =>
    convertToTestUser(
      await callApi<Session>(null, 'POST /auth/signin', { email, password }),
      password,
    );
  const [mia, ken] = await Promise.all([signInMember(members[0]), signInMember(members[1])]);
  return { mia, ken };
}

export function saveSettings(user: TestUser, settings: SettingsRequest): Promise<void> {
  return callApi(user, 'PUT /settings', settings);
}

export async function findChoreType(user: TestUser, name: string): Promise<ChoreType> {
  const { items } = await callApi<ChoreTypeList>(user, 'GET /chore-types');
  const choreType = items.find((item) => item.name === name);
  if (!choreType) throw new Error(`no chore type is named "${name}"`);
  return choreType;
}

/** Creates a chore type, or updates the one with `id`. */
export function saveChoreType(
  user: TestUser,
  fields: Pick<ChoreTypeRequest, 'name' | 'unitValue'> & Partial<ChoreTypeRequest>,
  id: string = randomUUID(),
): Promise<ChoreType> {
  return callApi(user, `PUT /chore-types/${id}`, { note: '', active: true, ...fields });
}

/** Logs the chore named `choreName` once, now, unless `overrides` says otherwise. */
export async function logChore(
  user: TestUser,
  choreName: string,
  overrides: Partial<EntryRequest> = {},
): Promise<Entry> {
  const { id, revision } = await findChoreType(user, choreName);
  const now = new Date().toISOString();
  return callApi(user, 'POST /entries', {
    id: randomUUID(),
    choreTypeId: id,
    choreTypeRevision: revision,
    quantity: 1,
    doneAt: now,
    updatedAt: now,
    ...overrides,
  });
}

/** Pushes are sent by a background job, so read them with `expect.poll`. */
export async function listPushes({ userId }: TestUser): Promise<RecordedPush[]> {
  return (await callApi<{ items: RecordedPush[] }>(null, `GET /dev/pushes?userId=${userId}`)).items;
}

/** Mail is sent by a background job, so read it with `expect.poll`. */
export async function listMails(email: string): Promise<RecordedMail[]> {
  const query = new URLSearchParams({ to: email });
  return (await callApi<{ items: RecordedMail[] }>(null, `GET /dev/mails?${query}`)).items;
}

export function expireInvite(inviteCode: string): Promise<void> {
  return callApi(null, `POST /dev/invites/${inviteCode}/expire`);
}
