import type { EndpointInput, ErrorReply, EvaluationContent, followUpApi } from '@laeretid/domain';
import type { FailureKind } from '../api/apiFailure';

/** Stored with every item. A later release must still read each format that a phone may hold. */
export const QUEUE_FORMAT = 1;

export type NoteBody = EndpointInput<typeof followUpApi.create>['body'];

type Stored = {
  format: typeof QUEUE_FORMAT;
  key: string;
  order: number;
  label: string;
  refusal?: { kind: FailureKind; reply?: ErrorReply };
};

export type QueuedDraft = Stored & {
  kind: 'draft';
  id: string;
  updatedAt: string;
  content: EvaluationContent;
  /** Versions that left the device and got no answer, so that the server may hold any of them. */
  unanswered: EvaluationContent[];
};

export type QueuedNote = Stored & {
  kind: 'note';
  id: string;
  apprenticeId: string;
  body: NoteBody;
  /** Its bytes are kept under the note's id. `url` is set once they are uploaded. */
  file?: { name: string; mimeType: string; size: number; url?: string };
};

export type Queued = QueuedDraft | QueuedNote;

/** Everything that belongs to one person on the device has a key that starts with this. */
export const ownPrefix = (personId: string) => `laeretid.own.${personId}.`;
