import type { Routes } from '../routing';
import { accountRoutes } from './account';
import { agreementRoutes } from './agreements';
import { choreTypeRoutes } from './choreTypes';
import { correctionRoutes } from './corrections';
import { entryRoutes } from './entries';
import { householdRoutes } from './households';
import { reportRoutes } from './reports';
import { settlementRoutes } from './settlements';

export const routes: Routes = {
  ...accountRoutes,
  ...agreementRoutes,
  ...choreTypeRoutes,
  ...correctionRoutes,
  ...entryRoutes,
  ...householdRoutes,
  ...reportRoutes,
  ...settlementRoutes,
};
