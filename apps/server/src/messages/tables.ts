import type { Migrations } from '../database';

export interface MessageTables {
  threads: { id: string; officeId: string; subject: string; lastMessageAt: string };
  thread_participants: { threadId: string; personId: string };
  messages: { id: string; threadId: string; senderId: string; body: string; imageId: string | null; sentAt: string };
}

export const messageMigrations: Migrations = {
  '0013-messages': `
    create table threads (
      id plaintext primary key,
      "officeId" plaintext not null references offices (id),
      subject plaintext not null,
      "lastMessageAt" plaintext not null
    );
    create table thread_participants (
      "threadId" plaintext not null references threads (id),
      "personId" plaintext not null references persons (id),
      primary key ("threadId", "personId")
    );
    create table messages (
      id plaintext primary key,
      "threadId" plaintext not null references threads (id),
      "senderId" plaintext not null references persons (id),
      body plaintext not null,
      "imageId" plaintext,
      "sentAt" plaintext not null
    );
  `,
};
