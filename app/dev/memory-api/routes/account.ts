import type {
  Account,
  DeleteAccountRequest,
  Session,
  SettingsRequest,
  SignInRequest,
  SignUpRequest,
  User,
} from '@/api/generated/api.schemas';

import { buildUser } from '../builders';
import { buildToken, generateId } from '../fixtures';
import { Created, type MemoryRequest, Refusal, type Routes } from '../routing';
import { getById, type MemoryState } from '../state';

function buildSession(user: User): Session {
  return { token: buildToken(user.id), user };
}

function findUserByEmail(state: MemoryState, email: string): User | undefined {
  return state.users.find((user) => user.email === email.trim().toLowerCase());
}

function signIn({ body }: MemoryRequest<SignInRequest>, state: MemoryState): Session {
  const user = findUserByEmail(state, body.email);
  if (!user || body.password !== state.password) throw new Refusal(401, 'invalid_credentials');
  return buildSession(user);
}

function signUp({ body }: MemoryRequest<SignUpRequest>, state: MemoryState): Created<Session> {
  const { email, displayName, locale = 'en' } = body;
  if (findUserByEmail(state, email)) throw new Refusal(409, 'email_taken');
  const user = buildUser({ id: generateId(), email, displayName, locale, householdId: null });
  state.users.push(user);
  return new Created(buildSession(user));
}

function getAccount({ userId }: MemoryRequest, state: MemoryState): Account {
  const user = getById(state.users, userId);
  return { user, household: user.householdId ? state.household : null };
}

function deleteAccount(request: MemoryRequest<DeleteAccountRequest>, state: MemoryState): void {
  if (request.body.password !== state.password) throw new Refusal(400, 'password_incorrect');
  state.users = state.users.filter(({ id }) => id !== request.userId);
}

function updateSettings(request: MemoryRequest<SettingsRequest>, state: MemoryState): Account {
  const { user, household } = getAccount(request, state);
  const {
    displayName = user.displayName,
    pushEnabled = user.pushEnabled,
    locale = user.locale,
    essentialCosts = [],
    ...householdSettings
  } = request.body;
  Object.assign(user, { displayName, pushEnabled, locale });
  if (household) {
    Object.assign(household, householdSettings);
    household.members = household.members.map((member) =>
      member.userId === user.id ? { ...member, displayName } : member,
    );
    household.essentialCosts = household.essentialCosts.map(
      (storedCost) =>
        essentialCosts.find((cost) => cost.userId === storedCost.userId) ?? storedCost,
    );
  }
  return { user, household };
}

export const accountRoutes: Routes = {
  'POST /auth/signin': signIn,
  'POST /auth/signup': signUp,
  'POST /auth/signout': () => undefined,
  'POST /auth/refresh': ({ userId }, state) => buildSession(getById(state.users, userId)),
  'GET /account': getAccount,
  'DELETE /account': deleteAccount,
  'PUT /account/push-token': () => undefined,
  'DELETE /account/push-token': () => undefined,
  'PUT /settings': updateSettings,
};
