/** An empty amount counts as nothing. */
export function sumOf<T>(items: Iterable<T>, valueOf: (item: T) => number | null): number {
  let sum = 0;
  for (const item of items) sum += valueOf(item) ?? 0;
  return sum;
}
