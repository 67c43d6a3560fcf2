import {
  flaggedBefore,
  silentDays,
  type FollowUpStanding,
  type Page,
  type PageQuery,
  type StandingFilter,
} from '@laeretid/domain';
import { sql } from 'kysely';
import { filteredContracts } from '../contracts/queries';
import type { Reading } from '../core';
import { fetchPage, groupBy, inBatches } from '../database';
import { notesWithOpenStep } from './next-steps';
import { toNote } from './queries';

const BY_SILENCE = { companySince: 'companySince', companyId: 'companyId', id: 'id' } as const;
const BY_COMPANY = { companySince: 'companySince', companyId: 'companyId', since: 'since', id: 'id' } as const;

export async function listStandings(
  context: Reading,
  query: StandingFilter & PageQuery,
): Promise<Page<FollowUpStanding>> {
  const { see, today } = context;
  const { q, mine, flagged, byCompany = false } = query;
  const { followUpIntervalDays } = await see('offices').select('followUpIntervalDays').executeTakeFirstOrThrow();
  const limit = flaggedBefore(today, followUpIntervalDays);

  const matching = filteredContracts(context, { q, mine }).select('contracts.id');
  let silences = see('silences')(
    today,
    (all) => (q || mine ? all.where('contracts.id', 'in', matching) : all),
    byCompany,
  ).selectAll();
  if (flagged) silences = silences.where(sql.ref('since'), '<', limit);
  const by = byCompany ? BY_COMPANY : BY_SILENCE;
  const page = await fetchPage(silences, { by }, query, (silence) => silence);

  const ids = page.items.map(({ id }) => id);
  const contracts = await inBatches(ids, (batch) =>
    filteredContracts(context, {})
      .select(['contracts.id', 'contracts.status', 'apprenticeId', 'companyId', 'contracts.trade'])
      .select(['apprentice.name as apprenticeName', 'company.name as companyName'])
      .where('contracts.id', 'in', batch)
      .execute(),
  );
  const steps = await inBatches(ids, (batch) =>
    notesWithOpenStep(context).where('notes.contractId', 'in', batch).orderBy('notes.stepDate').execute(),
  );
  const contractById = new Map(contracts.map((contract) => [contract.id, contract]));
  const stepsByContract = groupBy(steps.map(toNote), ({ contractId }) => contractId);

  const items = page.items.flatMap(({ id, lastContact, since }) => {
    const contract = contractById.get(id);
    if (!contract) return [];
    const { status, apprenticeId, apprenticeName, companyId, companyName, trade } = contract;
    return {
      contractId: id,
      status,
      apprenticeId,
      apprenticeName,
      companyId,
      companyName,
      trade,
      lastContact,
      silentDays: silentDays(since, today),
      flagged: since < limit,
      nextStep: stepsByContract.get(id)?.[0]?.nextStep ?? null,
    };
  });
  return { items, nextCursor: page.nextCursor };
}
