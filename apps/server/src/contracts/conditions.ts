import { runningStatuses } from '@laeretid/domain';
import { isAnyOf } from '../database';

/** True for a row of `contracts` that is active or suspended. */
export const contractRuns = isAnyOf('contracts.status', runningStatuses);
