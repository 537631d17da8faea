import type {
  ChoreType,
  ChoreTypeList,
  ChoreTypeRequest,
  ReorderChoreTypesRequest,
} from '@/api/generated/api.schemas';

import { buildChoreType } from '../builders';
import type { MemoryRequest, Routes } from '../routing';
import { getById, listLiveEntries, type MemoryState } from '../state';

function listChoreTypes(_request: MemoryRequest, state: MemoryState): ChoreTypeList {
  const entries = listLiveEntries(state);
  const items = state.choreTypes.map((choreType) => {
    const latestEntry = entries.find((entry) => entry.choreTypeId === choreType.id);
    return { ...choreType, lastDoneDate: latestEntry?.localDate ?? choreType.lastDoneDate };
  });
  items.sort((first, second) => first.sortOrder - second.sortOrder);
  return { items, nextCursor: null };
}

function reorderChoreTypes(
  request: MemoryRequest<ReorderChoreTypesRequest>,
  state: MemoryState,
): ChoreTypeList {
  const { ids } = request.body;
  for (const choreType of state.choreTypes) {
    const index = ids.indexOf(choreType.id);
    choreType.sortOrder = index === -1 ? ids.length + choreType.sortOrder : index;
  }
  return listChoreTypes(request, state);
}

function saveChoreType(
  { id, body }: MemoryRequest<ChoreTypeRequest>,
  state: MemoryState,
): ChoreType {
  const storedType = state.choreTypes.find((choreType) => choreType.id === id);
  if (storedType) {
    state.choreTypeRevisions.push({ ...storedType });
    return Object.assign(storedType, body, { revision: storedType.revision + 1 });
  }
  const choreType = buildChoreType({ id, sortOrder: state.choreTypes.length, ...body });
  state.choreTypes.push(choreType);
  return choreType;
}

function removeChoreType({ id }: MemoryRequest, state: MemoryState): void {
  const choreType = getById(state.choreTypes, id);
  choreType.archived = true;
  if (!listLiveEntries(state).some((entry) => entry.choreTypeId === id)) {
    state.choreTypeRevisions.push(choreType);
    state.choreTypes = state.choreTypes.filter((candidate) => candidate !== choreType);
  }
}

function restoreChoreType({ id }: MemoryRequest, state: MemoryState): ChoreType {
  return Object.assign(getById(state.choreTypes, id), { archived: false });
}

export const choreTypeRoutes: Routes = {
  'GET /chore-types': listChoreTypes,
  'PUT /chore-types': reorderChoreTypes,
  'PUT /chore-types/:id': saveChoreType,
  'DELETE /chore-types/:id': removeChoreType,
  'POST /chore-types/:id/restore': restoreChoreType,
};
