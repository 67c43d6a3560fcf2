import { z } from 'zod';
import { fields, limits, roles } from '../api';
import { personSchema } from '../people/api';

const MOST_PARTICIPANTS = 100;

const messageContent = z.object({
  body: fields.text(limits.messageBody).default(''),
  imageUrl: fields.clearable(fields.fileUrl),
});
export type MessageContent = z.output<typeof messageContent>;

export const hasContent = ({ body, imageUrl }: MessageContent): boolean => body.trim() !== '' || Boolean(imageUrl);

const emptyMessage = { ...fields.reports('empty_message'), path: ['body'] };

/** Sending the same `id` again sends no second message. */
export const messageInput = messageContent
  .extend({ id: fields.id.optional(), threadId: fields.id })
  .refine(hasContent, emptyMessage);
export type MessageInput = z.output<typeof messageInput>;

/** With a body or an image, the thread starts with that message. Sending the same `id` again makes no second thread. */
export const threadInput = messageContent.extend({
  id: fields.id.optional(),
  subject: fields.name,
  participantIds: z.array(fields.id).min(1, fields.reports('no_recipient')).max(MOST_PARTICIPANTS),
});
export type ThreadInput = z.output<typeof threadInput>;

/** The app starts no thread without a message. */
export const firstMessageInput = threadInput.refine(hasContent, emptyMessage);

export const threadSchema = z.object({
  id: z.string(),
  officeId: z.string(),
  subject: z.string(),
  participantIds: z.array(z.string()),
  participants: z.array(z.object({ id: z.string(), name: z.string(), role: z.enum(roles) })),
  lastMessageAt: z.string(),
  /** Always 0 for an administrator who has not joined. */
  unreadCount: z.number(),
});
export type Thread = z.output<typeof threadSchema>;

export const openedThreadSchema = threadSchema.extend({ canWrite: z.boolean() });
export type OpenedThread = z.output<typeof openedThreadSchema>;

export const messageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  sentAt: z.string(),
  readBy: z.array(z.string()),
});
export type Message = z.output<typeof messageSchema>;

/** `companyName` is a contact's company. */
export const recipientSchema = personSchema.extend({ companyName: z.string().nullable() });
export type Recipient = z.output<typeof recipientSchema>;
