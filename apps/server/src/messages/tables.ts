import type { Migrations } from '../database';

export interface ThreadRow {
  id: string;
  officeId: string;
  starterId: string;
  subject: string;
  lastMessageAt: string;
  /** The `arrival` of its latest message, or its own while it has none. */
  lastArrival: string;
}

export interface ParticipantRow {
  threadId: string;
  personId: string;
  /** They have read the messages with an `arrival` up to this. */
  readUpTo: string;
  /** Others' messages after `readUpTo`. Stored, because every signed-in device polls the sum. */
  unreadCount: number;
}

export interface MessageRow {
  id: string;
  threadId: string;
  senderId: string;
  /** Rises with each message that reaches the server. The id cannot give that order, since the client chooses it. */
  arrival: string;
  body: string;
  imageId: string | null;
  sentAt: string;
}

export interface MessageTables {
  threads: ThreadRow;
  thread_participants: ParticipantRow;
  messages: MessageRow;
}

export const messageMigrations: Migrations = {
  '0013-messages': `
    create table threads (
      id plaintext primary key,
      "officeId" plaintext not null references offices (id),
      "starterId" plaintext not null references persons (id),
      subject plaintext not null,
      "lastMessageAt" plaintext not null,
      "lastArrival" plaintext not null
    );
    create index threads_by_latest on threads ("officeId", "lastArrival");

    create table thread_participants (
      "threadId" plaintext not null references threads (id),
      "personId" plaintext not null references persons (id),
      "readUpTo" plaintext not null,
      "unreadCount" integer not null,
      primary key ("threadId", "personId")
    );
    create index thread_participants_by_person on thread_participants ("personId", "unreadCount", "threadId");

    create table messages (
      id plaintext primary key,
      "threadId" plaintext not null references threads (id),
      "senderId" plaintext not null references persons (id),
      arrival plaintext not null,
      "imageId" plaintext,
      "sentAt" plaintext not null,
      body plaintext not null
    );
    create index messages_by_thread on messages ("threadId", arrival);
    create index messages_by_sender on messages ("senderId");
  `,
};
