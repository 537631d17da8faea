import type {
  Activity,
  Agreement,
  ChoreType,
  Entry,
  Household,
  MemberAmount,
  Period,
  Settlement,
  User,
} from '@/api/generated/api.schemas';

import {
  buildHousehold,
  buildPartner,
  buildPeriod,
  buildSampleChoreTypes,
  buildUser,
} from './builders';
import { PASSWORD, START_TIME } from './fixtures';
import { Refusal } from './routing';

/** Everything that the in-memory API stores: at most one household, whose time zone acts as UTC. */
export interface MemoryState {
  users: User[];
  /** The password of every user. */
  password: string;
  household: Household | null;
  choreTypes: ChoreType[];
  /** Superseded revisions and deleted types, which a queued entry may still name. */
  choreTypeRevisions: ChoreType[];
  /** Newest first, like `settlements` and `activities`. */
  periods: Period[];
  entries: Entry[];
  settlements: Settlement[];
  agreements: Agreement[];
  activities: Activity[];
  /** Milliseconds from the test's clock to the server's. */
  clockOffset: number;
}

/** Builds a paired household with the sample chores and no entries. */
export function buildState(overrides: Partial<MemoryState> = {}): MemoryState {
  const { household = buildHousehold() } = overrides;
  return {
    users: [buildUser(), buildPartner()].map((user) => ({
      ...user,
      householdId: household?.memberIds.includes(user.id) ? household.id : null,
    })),
    password: PASSWORD,
    household,
    choreTypes: buildSampleChoreTypes(),
    choreTypeRevisions: [],
    periods: [buildPeriod()],
    entries: [],
    settlements: [],
    agreements: [],
    activities: [],
    clockOffset: Date.parse(START_TIME) - Date.now(),
    ...overrides,
  };
}

/** Returns the server's current instant in RFC 3339. */
export function getServerTime(state: MemoryState): string {
  return new Date(Date.now() + state.clockOffset).toISOString();
}

export function getToday(state: MemoryState): string {
  return getServerTime(state).slice(0, 10);
}

/** Returns the household, or refuses with 409 `household_required`. */
export function getHousehold(state: MemoryState): Household {
  if (!state.household) throw new Refusal(409, 'household_required');
  return state.household;
}

/** Returns the row whose id is `id`, or refuses with 404 `not_found`. */
export function getById<Row extends { id: string }>(rows: Row[], id: unknown): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new Refusal(404, 'not_found');
  return row;
}

/** Returns the entries that are not deleted, newest first. */
export function listLiveEntries(state: MemoryState): Entry[] {
  return state.entries
    .filter((entry) => !entry.deleted)
    .sort((first, second) => Date.parse(second.doneAt) - Date.parse(first.doneAt));
}

/** Sums each member's earnings over the live entries that `isCounted` accepts. */
export function sumEarnings(
  state: MemoryState,
  isCounted: (entry: Entry) => boolean,
): MemberAmount[] {
  const entries = listLiveEntries(state).filter(isCounted);
  return getHousehold(state).members.map(({ userId }) => ({
    userId,
    amount: entries
      .filter((entry) => entry.userId === userId)
      .reduce((sum, entry) => sum + entry.valueSnapshot * entry.quantity, 0),
  }));
}
