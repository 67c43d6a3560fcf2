import { z } from 'zod';
import { adminOnly, defineEndpoints, fields, pageOf, pageQuery, roles } from '../api';
import { contractStatuses } from '../contracts/status';
import { personStatuses } from './status';

export const personSchema = z.object({
  id: z.string(),
  officeId: z.string(),
  orgId: z.string(),
  role: z.enum(roles),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  birthDate: z.string().nullable(),
  trade: z.string().nullable(),
  status: z.enum(personStatuses),
  language: fields.language,
  deactivatedAt: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Person = z.output<typeof personSchema>;

const personListingSchema = personSchema.extend({
  /** A contact's company, or that of an apprentice's latest contract among those that the caller sees. */
  companyName: z.string().nullable(),
  contractStatus: z.enum(contractStatuses).nullable(),
});
export type PersonListing = z.output<typeof personListingSchema>;

const inviteSchema = z.object({
  code: z.string(),
  url: z.string(),
  /** True when an e-mail is on its way. Otherwise the administrator hands the link over. */
  mailed: z.boolean(),
  expiresAt: z.string(),
});
export type Invite = z.output<typeof inviteSchema>;

const invitedPersonSchema = personSchema.extend({ invite: inviteSchema });

const personDetails = z.object({
  name: fields.name,
  email: fields.email,
  phone: fields.clearable(fields.phone),
  birthDate: fields.clearable(fields.date),
  trade: fields.clearable(fields.name),
});

const personInput = personDetails.extend({ role: z.enum(roles), orgId: fields.clearable(fields.id) });
export type PersonInput = z.output<typeof personInput>;

const personEdit = personDetails.partial().extend({ updatedAt: fields.timestamp });
export type PersonEdit = z.output<typeof personEdit>;

export const peopleApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/persons',
    summary: 'The people whom the caller may see, by name',
    roles,
    query: pageQuery.extend({
      role: z.enum(roles).optional(),
      companyId: fields.id.optional(),
      status: z.enum(personStatuses).optional(),
      contractStatus: z.enum([...contractStatuses, 'none']).optional(),
      /** Only apprentices on a contract for which the caller is responsible. */
      mine: fields.flag.optional(),
      q: fields.search,
    }),
    response: pageOf(personListingSchema),
  },
  get: { method: 'GET', path: '/persons/:id', summary: 'One person', roles, response: personSchema },
  create: {
    method: 'POST',
    path: '/persons',
    summary: 'Add and invite a person. The invite is shown this once',
    roles: adminOnly,
    body: personInput,
    response: invitedPersonSchema,
  },
  update: {
    method: 'PUT',
    path: '/persons/:id',
    summary: 'Change a person. Those who are not administrators can change only their own name and phone',
    roles,
    body: personEdit,
    response: personSchema,
  },
  renewInvite: {
    method: 'POST',
    path: '/persons/:id/invite',
    summary: 'Make a new invite in place of the old one',
    roles: adminOnly,
    response: invitedPersonSchema,
  },
  makeResetLink: {
    method: 'POST',
    path: '/persons/:id/reset-link',
    summary: 'Make a one-time link with which a person chooses a new password. It is shown this once',
    roles: adminOnly,
    response: inviteSchema.omit({ mailed: true }),
  },
  deactivate: {
    method: 'POST',
    path: '/persons/:id/deactivate',
    summary: "End a person's access at once",
    roles: adminOnly,
    response: personSchema,
  },
  reactivate: {
    method: 'POST',
    path: '/persons/:id/reactivate',
    summary: 'Give a deactivated person access again',
    roles: adminOnly,
    response: personSchema,
  },
});
