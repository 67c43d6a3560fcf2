export type { Queued, QueuedDraft, QueuedNote } from './items';
export { hasUnsentWork, useOwnDevice } from './lifecycle';
export { discardQueued, queueDraft, queueNote, retryQueued, useQueue, useQueuedDraft } from './sending';
export { forgetText, keepText, keptText } from './typedText';
