import type { Routes } from '../routing';
import { accountRoutes } from './account';
import { agreementRoutes } from './agreements';
import { choreTypeRoutes } from './choreTypes';
import { entryRoutes } from './entries';
import { householdRoutes } from './households';
import { reportRoutes } from './reports';
import { settlementRoutes } from './settlements';

export const routes: Routes = {
  ...accountRoutes,
  ...agreementRoutes,
  ...choreTypeRoutes,
  ...entryRoutes,
  ...householdRoutes,
  ...reportRoutes,
  ...settlementRoutes,
};
