import type {
  Activity,
  Agreement,
  ChoreType,
  Entry,
  Household,
  Member,
  Period,
  Settlement,
  User,
} from '@/api/generated/api.schemas';

import {
  CHORE_TYPE_IDS,
  generateId,
  HOUSEHOLD_CREATED_AT,
  HOUSEHOLD_ID,
  INVITE_CODE,
  KEN_ID,
  MIA_ID,
  PERIOD_ID,
  PREVIOUS_PERIOD_ID,
  START_TIME,
  TODAY,
} from './fixtures';

/** Builds Mia, a member of the default household. */
export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: MIA_ID,
    email: 'mia@example.com',
    displayName: 'Mia',
    householdId: HOUSEHOLD_ID,
    pushEnabled: true,
    locale: 'en',
    photoVersion: null,
    createdAt: HOUSEHOLD_CREATED_AT,
    ...overrides,
  };
}

/** Builds Ken, the other member of the default household. */
export function buildPartner(overrides: Partial<User> = {}): User {
  return buildUser({ id: KEN_ID, email: 'ken@example.com', displayName: 'Ken', ...overrides });
}

export function buildMember(user: User, memberIndex: number): Member {
  return {
    userId: user.id,
    displayName: user.displayName,
    memberIndex,
    photoVersion: user.photoVersion,
    joinedAt: HOUSEHOLD_CREATED_AT,
  };
}

/** Builds Mia's and Ken's household; `memberIds` and `essentialCosts` follow `members`. */
export function buildHousehold(overrides: Partial<Household> = {}): Household {
  const { members = [buildMember(buildUser(), 0), buildMember(buildPartner(), 1)] } = overrides;
  return {
    id: HOUSEHOLD_ID,
    memberIds: members.map(({ userId }) => userId),
    members,
    formerMembers: [],
    inviteCode: null,
    inviteExpiresAt: null,
    splitEnabled: true,
    periodType: 'monthly',
    periodStartDay: 1,
    periodDays: 30,
    currency: 'JPY',
    currencyDigits: 0,
    currencyLocked: false,
    timeZone: 'UTC',
    sampleSeeded: true,
    essentialCosts: members.map(({ userId }) => ({ userId, monthlyAmount: 0, items: [] })),
    earliestDoneAt: HOUSEHOLD_CREATED_AT,
    createdAt: HOUSEHOLD_CREATED_AT,
    ...overrides,
  };
}

/** Builds a household in which Mia waits for a partner, with a code that is valid for 24 hours. */
export function buildLoneHousehold(overrides: Partial<Household> = {}): Household {
  return buildHousehold({
    members: [buildMember(buildUser(), 0)],
    inviteCode: INVITE_CODE,
    inviteExpiresAt: '2026-01-20T12:00:00.000Z',
    ...overrides,
  });
}

export function buildChoreType(overrides: Partial<ChoreType> = {}): ChoreType {
  return {
    id: generateId(),
    householdId: HOUSEHOLD_ID,
    name: 'Dishes',
    unitValue: 100,
    note: '',
    icon: 'utensils',
    intervalDays: null,
    active: true,
    archived: false,
    sortOrder: 0,
    revision: 1,
    lastDoneDate: null,
    recentOwnCount: 0,
    updatedAt: HOUSEHOLD_CREATED_AT,
    ...overrides,
  };
}

export function buildSampleChoreTypes(): ChoreType[] {
  const samples: Partial<ChoreType>[] = [
    { id: CHORE_TYPE_IDS.dishes, name: 'Dishes', unitValue: 100, icon: 'utensils' },
    { id: CHORE_TYPE_IDS.laundry, name: 'Laundry', unitValue: 150, icon: 'washing-machine' },
    { id: CHORE_TYPE_IDS.cleaning, name: 'Cleaning', unitValue: 200, icon: 'spray-can' },
    { id: CHORE_TYPE_IDS.cooking, name: 'Cooking', unitValue: 300, icon: 'cooking-pot' },
    { id: CHORE_TYPE_IDS.trash, name: 'Trash', unitValue: 50, icon: 'trash' },
  ];
  return samples.map((sample, sortOrder) => buildChoreType({ ...sample, sortOrder }));
}

/** Builds January 2026, the period that contains `START_TIME`. */
export function buildPeriod(overrides: Partial<Period> = {}): Period {
  const { start = '2026-01-01', end = '2026-01-31' } = overrides;
  return {
    id: PERIOD_ID,
    householdId: HOUSEHOLD_ID,
    start,
    end,
    displayStart: start,
    displayEnd: end,
    startsAt: '2026-01-01T00:00:00.000Z',
    endsAt: '2026-02-01T00:00:00.000Z',
    state: 'open',
    hasEnded: false,
    daysLeft: 12,
    endedBeforePairing: false,
    ...overrides,
  };
}

/** Builds December 2025, which has ended and is not settled. */
export function buildPreviousPeriod(overrides: Partial<Period> = {}): Period {
  return buildPeriod({
    id: PREVIOUS_PERIOD_ID,
    start: '2025-12-01',
    end: '2025-12-31',
    startsAt: '2025-12-01T00:00:00.000Z',
    endsAt: '2026-01-01T00:00:00.000Z',
    hasEnded: true,
    daysLeft: 0,
    ...overrides,
  });
}

/** Builds one of Mia's dishes entries from this morning; `localDate` follows `doneAt`. */
export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  const { doneAt = '2026-01-19T08:00:00.000Z' } = overrides;
  return {
    id: generateId(),
    householdId: HOUSEHOLD_ID,
    userId: MIA_ID,
    choreTypeId: CHORE_TYPE_IDS.dishes,
    choreTypeRevision: 1,
    choreName: 'Dishes',
    choreIcon: 'utensils',
    valueSnapshot: 100,
    quantity: 1,
    doneAt,
    localDate: doneAt.slice(0, 10),
    periodId: PERIOD_ID,
    periodSettled: false,
    thanked: false,
    createdAt: doneAt,
    updatedAt: doneAt,
    deleted: false,
    ...overrides,
  };
}

/** Builds December's settlement; the outstanding amounts follow the shares. */
export function buildSettlement(overrides: Partial<Settlement> = {}): Settlement {
  const { share1 = 118_000, share2 = 82_000 } = overrides;
  return {
    id: generateId(),
    periodId: PREVIOUS_PERIOD_ID,
    periodStart: '2025-12-01',
    periodEnd: '2025-12-31',
    state: 'active',
    total: 200_000,
    in1: 300_000,
    in2: 200_000,
    pay1: 20_000,
    pay2: 10_000,
    hw1: 4_000,
    hw2: 10_000,
    share1,
    share2,
    user1Id: MIA_ID,
    user2Id: KEN_ID,
    settledBy: MIA_ID,
    settledAt: '2026-01-02T09:00:00.000Z',
    budgetItems: [],
    itemsPaid1: 0,
    itemsPaid2: 0,
    previouslyPaid1: 0,
    previouslyPaid2: 0,
    outstanding1: share1,
    outstanding2: share2,
    transfer: null,
    paidAt1: null,
    paidAt2: null,
    replacesSettlementId: null,
    reopenRequestedBy: null,
    canRequestReopen: true,
    ...overrides,
  };
}

/** Builds Ken's change of the cooking value from 250 to 300. */
export function buildAgreement(overrides: Partial<Agreement> = {}): Agreement {
  return {
    id: generateId(),
    kind: 'chore_changed',
    proposedBy: KEN_ID,
    choreTypeId: CHORE_TYPE_IDS.cooking,
    choreName: 'Cooking',
    costUserId: null,
    previousAmount: 250,
    amount: 300,
    previousNote: '',
    note: '',
    createdAt: START_TIME,
    ...overrides,
  };
}

/** Builds the activity of Ken joining the household today. */
export function buildActivity(overrides: Partial<Activity> = {}): Activity {
  return {
    id: generateId(),
    kind: 'member_joined',
    actorId: KEN_ID,
    subjectUserId: null,
    entryId: null,
    settlementId: null,
    before: {},
    after: {},
    localDate: TODAY,
    createdAt: START_TIME,
    ...overrides,
  };
}
