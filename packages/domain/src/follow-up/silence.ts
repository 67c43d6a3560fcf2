import { addDays, daysBetween, type IsoDate } from '../dates';

/** A contract is flagged when its silence began before this day. */
export const flaggedBefore = (today: IsoDate, intervalDays: number): IsoDate => addDays(today, -intervalDays);

/** A contract that has not begun has no silence yet. */
export const silentDays = (silentSince: IsoDate, today: IsoDate): number =>
  Math.max(0, daysBetween(silentSince, today));
