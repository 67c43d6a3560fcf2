import { z } from 'zod';
import { adminOnly, defineEndpoints, fields, pageOf, pageQuery } from '../api';
import { dateOrders } from './cells';
import { importColumns } from './columns';

const findingSchema = z.object({
  row: z.number(),
  column: z.string(),
  message: z.string(),
  code: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  value: z.string().optional(),
});
export type ImportFinding = z.output<typeof findingSchema>;

const importReportSchema = z.object({
  /** On a dry run, what would be. Nothing while there is a problem. */
  created: z.object({ companies: z.number(), apprentices: z.number(), contracts: z.number() }),
  problems: z.array(findingSchema),
  notes: z.array(findingSchema),
  /** Rows whose contract is stored already, or stands on an earlier row. */
  unchanged: z.number(),
  sheets: z.array(z.string()),
  sheet: z.string(),
  headerRow: z.number(),
  columns: z.array(
    z.object({ letter: z.string(), heading: z.string(), sample: z.string(), readAs: z.enum(importColumns).nullable() }),
  ),
  dateOrder: z.enum([...dateOrders, 'unknown']).nullable(),
  /** Of the new contracts: what `evaluationsHandledUntil` leaves out, and what is made although its date has passed. */
  evaluations: z.object({ skipped: z.number(), pastDue: z.number() }),
  /** Of the new contracts: the periods that `grantsClaimedUntil` leaves out. */
  skippedGrants: z.object({
    periods: z.number(),
    withoutRate: z.number(),
    amountNok: z.string(),
    firstMonth: z.string().nullable(),
    lastMonth: z.string().nullable(),
  }),
});
export type ImportReport = z.output<typeof importReportSchema>;

const columnChoices = z
  .string()
  .max(4_000)
  .transform((text) => Object.fromEntries(text.split(',').map((pair) => [pair.split(':')[0], pair.split(':')[1]])))
  .pipe(z.record(z.string().regex(/^[A-Z]{1,3}$/), z.enum([...importColumns, 'ignore'])));

const importQuery = z.object({
  dryRun: fields.flag.optional(),
  evaluationsHandledUntil: fields.clearable(fields.date),
  grantsClaimedUntil: fields.clearable(fields.date),
  sheet: z.string().max(200).optional(),
  /** Corrects how columns are read, as `C:phone,F:ignore`. */
  columns: columnChoices.optional(),
  dateOrder: z.enum(dateOrders).optional(),
});

export const handoverFields = ['grantsClaimedUntil', 'evaluationsHandledUntil'] as const;

const handoverDateSchema = z.object({ field: z.enum(handoverFields), date: z.string(), contracts: z.number() });
export type HandoverDate = z.output<typeof handoverDateSchema>;

const handoverMove = z.object({
  field: z.enum(handoverFields),
  from: fields.date,
  /** Null skips nothing. */
  to: fields.clearable(fields.date),
});
export type HandoverMove = z.output<typeof handoverMove>;

const inviteeRoles = ['apprentice', 'company_contact'] as const;

const inviteeSchema = z.object({
  /** The person's or, for a contact person who is only named on the company, the company's. */
  id: z.string(),
  role: z.enum(inviteeRoles),
  name: z.string(),
  email: z.string(),
  companyName: z.string().nullable(),
  hasInvite: z.boolean(),
});
export type Invitee = z.output<typeof inviteeSchema>;

const inviteeFilter = z.object({
  role: z.enum(inviteeRoles).optional(),
  q: fields.search,
  /** Also those whose invite still works. A new one replaces it. */
  again: fields.flag.optional(),
});
export type InviteeFilter = z.output<typeof inviteeFilter>;

/** Everyone who passes the filter, narrowed by `only` or `except`. */
const inviteeSelection = inviteeFilter.extend({
  only: z.array(fields.id).max(5_000).optional(),
  except: z.array(fields.id).max(5_000).optional(),
});
export type InviteeSelection = z.output<typeof inviteeSelection>;

export const importsApi = defineEndpoints({
  run: {
    method: 'POST',
    path: '/imports',
    summary: 'Import running contracts from .xlsx or CSV. With any problem nothing is saved. Nobody is invited',
    roles: adminOnly,
    upload: true,
    query: importQuery,
    response: importReportSchema,
  },
  template: {
    method: 'GET',
    path: '/imports/template',
    summary: 'An empty workbook with the headings',
    roles: adminOnly,
    response: 'file',
  },
  handoverDates: {
    method: 'GET',
    path: '/imports/dates',
    summary: 'The "handled until" and "claimed until" dates that running contracts have',
    roles: adminOnly,
    response: pageOf(handoverDateSchema),
  },
  moveHandoverDate: {
    method: 'POST',
    path: '/imports/dates/move',
    summary: 'Move one of those dates earlier on every running contract that has it',
    roles: adminOnly,
    body: handoverMove,
    response: z.object({ contracts: z.number() }),
  },
  invitees: {
    method: 'GET',
    path: '/imports/invitees',
    summary: "Apprentices and companies' contact persons who have not joined, by name",
    roles: adminOnly,
    query: pageQuery.extend(inviteeFilter.shape),
    response: pageOf(inviteeSchema),
  },
  countInvitees: {
    method: 'GET',
    path: '/imports/invitees/count',
    summary: 'How many that list holds',
    roles: adminOnly,
    query: inviteeFilter,
    response: z.object({ count: z.number() }),
  },
  mailInvites: {
    method: 'POST',
    path: '/imports/invites',
    summary: 'Invite many by e-mail',
    roles: adminOnly,
    body: inviteeSelection,
    response: z.object({ invited: z.number() }),
  },
  printInvites: {
    method: 'POST',
    path: '/imports/invites/sheet',
    summary: 'Invite many with a PDF of codes to hand out. No e-mail is sent',
    roles: adminOnly,
    body: inviteeSelection,
    response: 'file',
  },
});
