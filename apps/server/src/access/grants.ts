import type { Db } from '../database';
import { officeAdminsOnly, type Actor } from './actor';

export const grantVisibility = {
  grantRates: (db: Db, actor: Actor) => db.selectFrom('grantRates').where(officeAdminsOnly('grantRates', actor)),
  grantPeriods: (db: Db, actor: Actor) => db.selectFrom('grantPeriods').where(officeAdminsOnly('grantPeriods', actor)),
  // Under the periods' name, since a claim's rows come from both tables through the same queries.
  grantRejections: (db: Db, actor: Actor) =>
    db.selectFrom('grantRejections as grantPeriods').where(officeAdminsOnly('grantPeriods', actor)),
  grantClaims: (db: Db, actor: Actor) => db.selectFrom('grantClaims').where(officeAdminsOnly('grantClaims', actor)),
  grantShares: (db: Db, actor: Actor) => db.selectFrom('grantShares').where(officeAdminsOnly('grantShares', actor)),
  grantTallies: (db: Db, actor: Actor) => db.selectFrom('grantTallies').where(officeAdminsOnly('grantTallies', actor)),
};
