import { z } from 'zod';
import { adminOnly, defineEndpoints, fields, pageOf, pageQuery, roles } from '../api';
import { isOrgNumber, normaliseOrgNumber } from './org-number';

export const orgNumberField = z
  .string()
  .max(40, { ...fields.reports('invalid_org_number'), abort: true })
  .overwrite(normaliseOrgNumber)
  .refine(isOrgNumber, fields.reports('invalid_org_number'));

const organisationSchema = z.object({
  id: z.string(),
  kind: z.enum(['office', 'company']),
  name: z.string(),
  orgNumber: z.string(),
  officeId: z.string().nullable(),
  contactName: z.string().nullable(),
  contactEmail: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Organisation = z.output<typeof organisationSchema>;

const companyRowSchema = organisationSchema.extend({ runningContracts: z.number() });
export type CompanyListing = z.output<typeof companyRowSchema>;

const companyInput = z.object({
  name: fields.name,
  orgNumber: orgNumberField,
  contactName: fields.clearable(fields.name),
  contactEmail: fields.clearable(fields.email),
});
export type CompanyInput = z.output<typeof companyInput>;

export const companiesApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/organisations',
    summary: "The office's companies, by name",
    roles: adminOnly,
    query: pageQuery.extend({ q: fields.search }),
    response: pageOf(companyRowSchema),
  },
  get: { method: 'GET', path: '/organisations/:id', summary: 'One organisation', roles, response: organisationSchema },
  create: {
    method: 'POST',
    path: '/organisations',
    summary: 'Add a company. Nobody is invited',
    roles: adminOnly,
    body: companyInput,
    response: organisationSchema,
  },
  update: {
    method: 'PUT',
    path: '/organisations/:id',
    summary: 'Change a company',
    roles: adminOnly,
    body: companyInput.partial().extend({ updatedAt: fields.timestamp }),
    response: organisationSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/organisations/:id',
    summary: "Delete a company with no running contract. Its history is kept and its contacts' access ends",
    roles: adminOnly,
    response: fields.nothing,
  },
});
