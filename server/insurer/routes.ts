import type { Context } from '../context';
import type { Api } from '../http/routes';
import { caseRoutes } from './case-routes';
import { deletionRoutes } from './deletion-routes';
import { evidenceRoutes } from './evidence-routes';
import { auditIdentityReads, refuseUnknownFilters, requireWriteScopes } from './guards';
import { listingRoutes } from './listing-routes';
import { moneyRoutes } from './money-routes';
import { recordRoutes } from './record-routes';
import { riderRoutes } from './rider-routes';
import { sessionLookUpRoutes } from './session-routes';
import { settingsRoutes } from './settings-routes';
import { vehicleReviewRoutes } from './vehicle-routes';

export function insurerRoutes(parent: Api, ctx: Context): void {
  void parent.register((api: Api, _options, done) => {
    requireWriteScopes(api);
    refuseUnknownFilters(api);
    auditIdentityReads(api, ctx);

    vehicleReviewRoutes(api, ctx);
    sessionLookUpRoutes(api, ctx);
    evidenceRoutes(api, ctx);
    riderRoutes(api, ctx);
    deletionRoutes(api, ctx);
    caseRoutes(api, ctx);
    settingsRoutes(api, ctx);
    moneyRoutes(api, ctx);
    listingRoutes(api, ctx);
    recordRoutes(api, ctx);
    done();
  });
}
