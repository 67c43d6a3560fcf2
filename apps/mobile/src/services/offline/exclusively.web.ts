/** The lock holds across tabs, so only one of them sends. */
export const exclusively = async <T>(name: string, work: () => Promise<T>): Promise<T> =>
  await navigator.locks.request(`laeretid.${name}`, work);
