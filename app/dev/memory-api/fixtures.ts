/** Builds a valid UUID from a small number, so that ids are stable between runs. */
export function buildId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

let nextIdIndex = 1000;

/** Returns a UUID that no earlier call and no constant of this file has. */
export function generateId(): string {
  return buildId(nextIdIndex++);
}

export const MIA_ID = buildId(1);
export const KEN_ID = buildId(2);
export const HOUSEHOLD_ID = buildId(10);
export const PERIOD_ID = buildId(20);
export const PREVIOUS_PERIOD_ID = buildId(21);
export const CHORE_TYPE_IDS = {
  dishes: buildId(30),
  laundry: buildId(31),
  cleaning: buildId(32),
  cooking: buildId(33),
  trash: buildId(34),
};

export const PASSWORD = 'correct-horse';
export const INVITE_CODE = 'K7M4QX';

/** The server's clock starts here, whatever the date of the test run. */
export const START_TIME = '2026-01-19T12:00:00.000Z';
export const TODAY = '2026-01-19';
export const HOUSEHOLD_CREATED_AT = '2025-12-01T00:00:00.000Z';

/** Builds the bearer token that the in-memory API accepts for `userId`. */
export function buildToken(userId: string): string {
  return `token-${userId}`;
}
