import type { Context } from '../context';
import type { Api } from '../http/routes';
import { recordRoutes } from './record-routes';
import { sessionLookUpRoutes } from './session-routes';
import { settingsRoutes } from './settings-routes';
import { vehicleReviewRoutes } from './vehicle-routes';

export function insurerRoutes(api: Api, ctx: Context): void {
  vehicleReviewRoutes(api, ctx);
  sessionLookUpRoutes(api, ctx);
  settingsRoutes(api, ctx);
  recordRoutes(api, ctx);
}
