import type { ActivityList, AgreementList } from '@/api/generated/api.schemas';

import { type MemoryRequest, Refusal, type Routes, selectPage } from '../routing';
import type { MemoryState } from '../state';

function acceptAgreement({ id }: MemoryRequest, state: MemoryState): void {
  const index = state.agreements.findIndex((agreement) => agreement.id === id);
  if (index === -1) throw new Refusal(409, 'agreement_outdated');
  state.agreements.splice(index, 1);
}

/** These routes serve what a test put in the state; no other route adds to it. */
export const agreementRoutes: Routes = {
  'GET /agreements': (_request, state): AgreementList => ({
    items: state.agreements,
    nextCursor: null,
  }),
  'POST /agreements/:id/agree': acceptAgreement,
  'GET /activity': (request, state): ActivityList => selectPage(state.activities, request),
};
