import { router, useLocalSearchParams } from 'expo-router';

/** A list's filters, kept in the URL so that they survive a reload and can be linked to. */
export function useUrlFilters<Filters extends Record<string, string>>() {
  const filters = useLocalSearchParams() as Partial<Filters>;
  const setFilters = (changes: { [Name in keyof Filters]?: Filters[Name] | '' | null }) =>
    router.setParams(Object.fromEntries(Object.entries(changes).map(([name, value]) => [name, value || undefined])));
  return [filters, setFilters] as const;
}
