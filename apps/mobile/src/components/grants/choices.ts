import { compareNames, counties, stateSchemes } from '@laeretid/domain';
import { useGrantChoices } from '@/services/grants';

const optionsOf = (names: readonly string[]) =>
  [...new Set(names)].sort(compareNames).map((name) => ({ value: name, label: name }));

/** The usual schemes and counties, with those that the office already uses. */
export function useChoiceOptions() {
  const used = useGrantChoices().data;
  return {
    schemes: optionsOf([...stateSchemes, ...(used?.schemes ?? [])]),
    counties: optionsOf([...counties, ...(used?.counties ?? [])]),
  };
}
