import { homeApi, type Contract, type Role } from '@laeretid/domain';
import { useEffect } from 'react';
import { listAhead, readAhead, useErasures, useIsOnline, useMe } from '../api';
import { fetchAhead as evaluations, searchEvaluations } from '../evaluations';
import { fetchAhead as followUp } from '../follow-up';
import { fetchAhead as contracts, searchContracts } from '../contracts';
import { searchThreads } from '../messages';
import { fetchAhead as people } from '../people';

const features: ((contract: Contract) => Promise<unknown>)[] = [people, contracts, evaluations, followUp];

/** The lists behind the tabs, with the filters that they open with. */
const fetchLists = (role: Role) =>
  Promise.allSettled([
    listAhead(searchThreads()),
    listAhead(searchEvaluations(role === 'apprentice' ? {} : { due: 'open' })),
    role === 'company_contact' && listAhead(searchContracts({})),
  ]);

async function fetchOwnPages(role: Role) {
  const home = await readAhead(homeApi.get);
  if (home.view !== 'own') return;
  for (const contract of home.contracts) await Promise.allSettled(features.map((fetchAhead) => fetchAhead(contract)));
  await fetchLists(role);
}

/** Fetches a contact's or an apprentice's pages while there is signal, so that one never opened is there without it. */
export function useFetchingAhead() {
  const online = useIsOnline();
  const { role } = useMe();
  // An erasure empties the cache, so it has to be filled again.
  const erasures = useErasures(({ count }) => count);
  useEffect(() => {
    if (!online || role === 'admin') return;
    // A page that could not be fetched says so itself when it is opened.
    const run = () => void fetchOwnPages(role).catch(() => {});
    run();
    const timer = setInterval(run, 15 * 60_000);
    return () => clearInterval(timer);
  }, [online, role, erasures]);
}
