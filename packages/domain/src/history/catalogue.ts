import { contractHistoryActions, contractHistoryFields } from '../contracts/events';
import { deletionHistoryActions } from '../deletion/events';
import { evaluationHistoryActions, evaluationHistoryFields } from '../evaluations/events';
import { followUpHistoryActions } from '../follow-up/events';
import { grantHistoryActions, grantHistoryFields } from '../grants/events';
import { personHistoryActions } from '../people/events';

export const historyActions = {
  ...personHistoryActions,
  ...contractHistoryActions,
  ...evaluationHistoryActions,
  ...grantHistoryActions,
  ...followUpHistoryActions,
  ...deletionHistoryActions,
};
export type HistoryAction = keyof typeof historyActions;

export const historyFields = { ...contractHistoryFields, ...evaluationHistoryFields, ...grantHistoryFields };
export type HistoryFieldName = keyof typeof historyFields;

export type HistoryValues = Partial<Record<HistoryFieldName, string | number | null>>;

export interface HistoryChange {
  field: HistoryFieldName;
  from: string | number | null;
  to: string | number | null;
}

const fieldNames = Object.keys(historyFields) as HistoryFieldName[];

/** The catalogued fields that differ. With an empty `before`, the values that an entry simply states. */
export function changesBetween(before: HistoryValues, after: HistoryValues): HistoryChange[] {
  return fieldNames
    .map((field) => ({ field, from: before[field] ?? null, to: after[field] ?? null }))
    .filter(({ from, to }) => from !== to);
}
