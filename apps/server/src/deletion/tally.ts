import { dataKindNames, type DataKind, type ErasureSummary } from '@laeretid/domain';

type Outcome = 'erased' | 'replaced' | 'kept';

/** Counts the records that an erasure meets, by kind. */
export class Tally {
  private readonly counts: Record<Outcome, Partial<Record<DataKind, number>>> = { erased: {}, replaced: {}, kept: {} };

  hasNamesake = false;

  add(outcome: Outcome, kind: DataKind, count: number): void {
    this.counts[outcome][kind] = (this.counts[outcome][kind] ?? 0) + count;
  }

  summary(retention: Pick<ErasureSummary, 'keepUntil' | 'retentionYears'>): ErasureSummary {
    const listed = (outcome: Outcome) =>
      dataKindNames.map((kind) => ({ kind, count: this.counts[outcome][kind] ?? 0 })).filter(({ count }) => count > 0);
    const { hasNamesake } = this;
    return { erased: listed('erased'), replaced: listed('replaced'), kept: listed('kept'), hasNamesake, ...retention };
  }
}
