import { isRunning, type Contract, type Person } from '@laeretid/domain';
import { useGlobalSearchParams, useIsFocused } from 'expo-router';
import { createContext, useContext, useState } from 'react';
import { readableData } from '@/components/ui';
import { ApiFailure, type Loadable } from '@/services/api';
import { useContractsOf, usePerson } from '@/services/people';

export type Apprenticeship = {
  apprenticeId: string;
  name: string;
  /** Missing for a company whose contract with the apprentice has ended. */
  person: Person | undefined;
  /** Those that the viewer may see, the latest first. */
  contracts: Contract[];
  /** The one chosen in the URL, or else the running or latest one. */
  contract: Contract | undefined;
};

export const ApprenticeshipContext = createContext<Apprenticeship | null>(null);

/** For the tabs of an apprentice's page. */
export function useApprenticeship(): Apprenticeship {
  const apprenticeship = useContext(ApprenticeshipContext);
  if (!apprenticeship) throw new Error("useApprenticeship needs an apprentice's page around it");
  return apprenticeship;
}

/** The choice is a parameter of the tab, which the layout sees only in the URL. That is another page's while this is hidden. */
function useChosenContract(apprenticeId: string) {
  const { id, contract } = useGlobalSearchParams<{ id?: string; contract?: string }>();
  const isOwnUrl = useIsFocused() && id === apprenticeId;
  const [chosen, setChosen] = useState(contract);
  if (isOwnUrl && chosen !== contract) setChosen(contract);
  return chosen;
}

export function useLoadedApprenticeship(apprenticeId: string): Loadable<Apprenticeship> {
  const chosenId = useChosenContract(apprenticeId);
  const personRead = usePerson(apprenticeId);
  const contractsRead = useContractsOf(apprenticeId);

  const person = readableData(personRead);
  const contracts = contractsRead.data && [...contractsRead.data.items];
  contracts?.sort((a, b) => b.startDate.localeCompare(a.startDate));
  const contract =
    contracts?.find(({ id }) => id === chosenId) ??
    contracts?.find(({ status }) => isRunning(status)) ??
    contracts?.[0];
  const name = person?.name ?? contract?.apprenticeName;

  const state = {
    isPaused: personRead.isPaused || contractsRead.isPaused,
    refetch: () => Promise.all([personRead.refetch(), contractsRead.refetch()]),
  };
  if (person && person.role !== 'apprentice') return { ...state, data: undefined, error: new ApiFailure('missing') };
  if (contracts && name) return { ...state, data: { apprenticeId, name, person, contracts, contract }, error: null };
  return { ...state, data: undefined, error: contracts ? personRead.error : contractsRead.error };
}
