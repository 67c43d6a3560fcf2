import {
  assertFresh,
  defaultScheme,
  nextUpdatedAt,
  nokToOre,
  refuseField,
  searchKey,
  stateSchemes,
  withChanges,
  type DatedRate,
  type GrantRate,
  type GrantRateEdit,
  type GrantRateInput,
  type GrantRateProposal,
  type Page,
  type PageQuery,
  type RateEffect,
} from '@laeretid/domain';
import { newId, notFound, type Reading, type Writing } from '../core';
import { fetchPage } from '../database';
import { applyRateChange, measureRateChange, type RateChange } from './repricing';
import { toRate } from './sync';

const ratesOf = ({ see }: Reading) => see('grantRates').selectAll();

export const listRates = (context: Reading, query: PageQuery): Promise<Page<GrantRate>> =>
  fetchPage(ratesOf(context), { by: { scheme: 'scheme', validFrom: 'validFrom' } }, query, toRate);

export const getRate = async (context: Reading, id: string): Promise<GrantRate> =>
  toRate(await ratesOf(context).where('id', '=', id).executeTakeFirstOrThrow(notFound));

export async function listChoices({ see }: Reading): Promise<{ schemes: string[]; counties: string[] }> {
  const rated = await see('grantRates').select('scheme').distinct().execute();
  const used = await see('contracts').select(['scheme', 'county']).distinct().execute();
  return {
    schemes: [...new Set([...rated, ...used].flatMap(({ scheme }) => scheme ?? []))],
    counties: [...new Set(used.flatMap(({ county }) => county ?? []))],
  };
}

/** A scheme typed as `basis i` means the one that contracts already name. */
async function withKnownScheme(
  context: Reading,
  { scheme = defaultScheme, ...rate }: GrantRateInput,
): Promise<DatedRate> {
  const known = [...stateSchemes, ...(await listChoices(context)).schemes];
  const spelling = known.includes(scheme) ? scheme : known.find((name) => searchKey(name) === searchKey(scheme));
  return { ...rate, scheme: spelling ?? scheme };
}

async function planChange(context: Reading, before?: GrantRate, after?: DatedRate): Promise<RateChange> {
  const others = (await ratesOf(context).execute()).filter(({ id }) => id !== before?.id).map(toRate);
  if (after && others.some(({ scheme, validFrom }) => scheme === after.scheme && validFrom === after.validFrom)) {
    refuseField('validFrom', 'rate_exists', { scheme: after.scheme, date: after.validFrom });
  }
  return { rates: after ? [...others, after] : others, touched: [before, after].filter((rate) => !!rate) };
}

const columnsOf = ({ scheme, validFrom, monthlyAmountNok }: DatedRate) => ({
  scheme,
  validFrom,
  monthlyOre: nokToOre(monthlyAmountNok),
});

export async function previewRate(context: Reading, { id, rate }: GrantRateProposal): Promise<RateEffect> {
  const before = id ? await getRate(context, id) : undefined;
  const after = rate && (await withKnownScheme(context, { ...rate, scheme: rate.scheme ?? before?.scheme }));
  return measureRateChange(context, await planChange(context, before, after));
}

export async function createRate(context: Writing, input: GrantRateInput): Promise<GrantRate> {
  const rate = await withKnownScheme(context, input);
  await applyRateChange(context, await planChange(context, undefined, rate));
  const row = { id: newId(), officeId: context.officeId, ...columnsOf(rate), updatedAt: context.now };
  await context.db.insertInto('grantRates').values(row).execute();
  return toRate(row);
}

export async function updateRate(
  context: Writing,
  id: string,
  { updatedAt, ...changes }: GrantRateEdit,
): Promise<GrantRate> {
  const before = await getRate(context, id);
  assertFresh(before, updatedAt);
  const after = await withKnownScheme(context, withChanges(before, changes));
  await applyRateChange(context, await planChange(context, before, after));
  await context.db
    .updateTable('grantRates')
    .set({ ...columnsOf(after), updatedAt: nextUpdatedAt(before, context.now) })
    .where('id', '=', id)
    .execute();
  return getRate(context, id);
}

export async function removeRate(context: Writing, id: string): Promise<Record<string, never>> {
  await applyRateChange(context, await planChange(context, await getRate(context, id)));
  await context.db.deleteFrom('grantRates').where('id', '=', id).execute();
  return {};
}
