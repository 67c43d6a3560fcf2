import { z } from 'zod';
import { defineEndpoints, fields, limits, roles } from '../api';
import { orgNumberField } from '../companies';
import { personSchema } from '../people';

const newPasswordField = fields.text(limits.passwordMax).min(limits.passwordMin);

const codeField = fields.requiredText(500);

const typedPassword = fields.text(limits.passwordMax).min(1, fields.reports('required'));

const recoverySchema = z.object({
  /** Whether this server sends links for new passwords by e-mail. */ byMail: z.boolean(),
});

const signedInSchema = z.object({ token: z.string(), person: personSchema });
export type SignedIn = z.output<typeof signedInSchema>;

export const accountsApi = defineEndpoints({
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when the server is ready',
    roles: 'anyone',
    response: z.object({ app: z.literal('laeretid') }),
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    roles: 'anyone',
    body: z.object({
      email: fields.name.toLowerCase(),
      password: typedPassword,
    }),
    response: signedInSchema,
  },
  inspectInvite: {
    method: 'POST',
    path: '/auth/invite/inspect',
    summary: 'Show whom an invite is for, without using it up',
    roles: 'anyone',
    body: z.object({ code: codeField }),
    response: z.object({ name: z.string(), email: z.string(), role: z.enum(roles), officeName: z.string() }),
  },
  acceptInvite: {
    method: 'POST',
    path: '/auth/invite/accept',
    summary: 'Use an invite, choose a password and sign in',
    roles: 'anyone',
    body: z.object({
      code: codeField,
      password: newPasswordField,
      name: fields.name,
      language: fields.language.optional(),
    }),
    response: signedInSchema,
  },
  setUp: {
    method: 'POST',
    path: '/auth/setup',
    summary: 'Make the first office and its administrator, with the code that an empty installation prints',
    roles: 'anyone',
    body: z.object({
      code: codeField,
      officeName: fields.name,
      orgNumber: orgNumberField,
      name: fields.name,
      email: fields.email,
      password: newPasswordField,
      language: fields.language.optional(),
    }),
    response: signedInSchema,
  },
  recovery: {
    method: 'GET',
    path: '/auth/forgot',
    summary: 'How a forgotten password is replaced on this server',
    roles: 'anyone',
    response: recoverySchema,
  },
  forgotPassword: {
    method: 'POST',
    path: '/auth/forgot',
    summary: 'Ask for a link by e-mail. The answer is the same for any address',
    roles: 'anyone',
    body: z.object({ email: fields.email }),
    response: recoverySchema,
  },
  inspectReset: {
    method: 'POST',
    path: '/auth/reset/inspect',
    summary: 'Show whom a link for a new password is for, without using it up',
    roles: 'anyone',
    body: z.object({ code: codeField }),
    response: z.object({ email: z.string() }),
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Choose a new password with a one-time code, end all other sign-ins and sign in',
    roles: 'anyone',
    body: z.object({ code: codeField, password: newPasswordField }),
    response: signedInSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: "Change one's password, and end one's other sign-ins",
    roles,
    body: z.object({ currentPassword: typedPassword, password: newPasswordField }),
    response: fields.nothing,
  },
  logout: { method: 'POST', path: '/auth/logout', summary: 'End this sign-in', roles, response: fields.nothing },
  me: { method: 'GET', path: '/me', summary: 'The signed-in person', roles, response: personSchema },
  updateMe: {
    method: 'PUT',
    path: '/me',
    summary: "Change one's own name or phone",
    roles,
    body: z.object({
      updatedAt: fields.timestamp,
      name: fields.name.optional(),
      phone: fields.clearable(fields.phone),
    }),
    response: personSchema,
  },
  setLanguage: {
    method: 'POST',
    path: '/me/language',
    summary: "Choose the language of one's e-mail and documents",
    roles,
    body: z.object({ language: fields.language }),
    response: personSchema,
  },
});
