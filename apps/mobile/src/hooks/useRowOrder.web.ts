import { useEffect, useId } from 'react';

function sortRows(list: string) {
  const cells = [...document.querySelectorAll<HTMLElement>(`[data-list="${list}"]`)]
    .sort((a, b) => Number(a.dataset.row) - Number(b.dataset.row))
    .flatMap((row) => row.parentElement ?? []);
  // Moving an element drops its focus, so the others move around the one that has it.
  const kept = Math.max(
    0,
    cells.findIndex((cell) => cell.contains(document.activeElement)),
  );
  cells[kept]?.before(...cells.slice(0, kept));
  cells[kept]?.after(...cells.slice(kept + 1));
}

/** A recycled row keeps its old place in the document, which Tab follows, so the rows are sorted before Tab moves. */
export function useRowOrder(): (index: number) => object {
  const list = useId();
  useEffect(() => {
    const onKey = ({ key }: KeyboardEvent) => key === 'Tab' && sortRows(list);
    document.addEventListener('keydown', onKey, { capture: true });
    return () => document.removeEventListener('keydown', onKey, { capture: true });
  }, [list]);
  return (row) => ({ dataSet: { list, row } });
}
