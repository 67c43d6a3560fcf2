import type { Phrase } from '../language';

/** A field's label, and how to show its values. A `person` or a `company` is stored by id. */
export type HistoryField = Phrase & { kind: 'text' | 'date' | 'money' | 'percent' | 'person' | 'company' | 'file' };
