import { grantClaimsApi, grantPeriodsApi, grantRatesApi, historyApi, type ClaimSelection } from '@laeretid/domain';
import { useOffices } from '../offices/support';
import type { User } from '../support';

export const spring = { from: '2026-01', to: '2026-06' };

export const addRate = (admin: User, validFrom: string, monthlyAmountNok: string, scheme?: string) =>
  admin.call(grantRatesApi.create, { body: { validFrom, monthlyAmountNok, scheme } });

export const periodsOf = async (admin: User, contract: { id: string }) =>
  (await admin.call(grantPeriodsApi.list, { query: { contractId: contract.id, limit: 500 } })).items;

export const periodOf = async (admin: User, contract: { id: string }, month: string) =>
  (await periodsOf(admin, contract)).find((period) => period.month === month)!;

export const grantHistoryOf = async (admin: User, contract: { id: string }) =>
  (await admin.call(historyApi.list, { query: { contractId: contract.id } })).items
    .filter(({ action }) => action.startsWith('grant_'))
    .reverse();

export async function claimAll(admin: User, selection: ClaimSelection = spring) {
  const { fingerprint } = await admin.call(grantClaimsApi.preview, { query: selection });
  return admin.call(grantClaimsApi.create, { body: { ...selection, fingerprint } });
}

/** One server for the file, on 01.12.2026. Gives a way to open an office whose rate is 10 000,00 from 2025. */
export function useGrantOffices() {
  const open = useOffices('2026-12-01');
  return async () => {
    const office = await open();
    return { office, admin: office.admin, rate: await addRate(office.admin, '2025-01-01', '10000.00') };
  };
}
