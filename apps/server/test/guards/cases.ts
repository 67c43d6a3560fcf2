// For every route, a valid request and who must succeed with it. Nothing here is read from the endpoints' own `roles`.
import { csvOf, newRow } from '../imports/files';
import { allRatings, newEmail, newOrgNumber, password, type Upload } from '../support';
import { today, type CallerName, type Scene } from './scene';

export interface Request {
  id?: string;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  file?: Upload;
}

export type Case = [route: string, admitted: CallerName[], request?: Request];

export const admin: CallerName[] = ['admin'];
export const staff: CallerName[] = ['admin', 'contact'];
export const personal: CallerName[] = ['admin', 'apprentice'];
export const parties: CallerName[] = ['admin', 'contact', 'apprentice'];
export const atCompany: CallerName[] = [...parties, 'otherApprentice'];
export const inOffice: CallerName[] = [...atCompany, 'otherCompany'];
// These three hold outsiders, whose replies and changes must stay within their own records.
const anyAdmin: CallerName[] = ['admin', 'otherOffice'];
const signedIn: CallerName[] = [...inOffice, 'otherOffice'];
const anyone: CallerName[] = [...signedIn, 'deactivated', 'nobody'];

type Versioned = { id: string; updatedAt: string };
const on = ({ id }: { id: string }, body?: Request['body']): Request => ({ id, body });
const edit = ({ id, updatedAt }: Versioned, body = {}): Request => ({ id, body: { updatedAt, ...body } });
const fileAt = (url: string | null): Request => ({ id: url!.split('/').pop() });

const reason = 'En grunn';
const terms = { trade: 'Kokk', startDate: today, endDate: '2028-03-01', trialEndDate: today, positionPct: 80 };
const noteText = { date: today, type: 'call', text: 'Ringte' };
const months = { from: '2025-08', to: '2025-12' };

function accounts({ callers, invited, resetCode, neighbour, notice, settings }: Scene): Case[] {
  const { email } = neighbour.apprentice;
  const { code } = invited.invite;
  const office = { officeName: 'Nytt kontor', orgNumber: newOrgNumber(), name: 'Ola', email: newEmail(), password };
  return [
    ['GET /health', anyone],
    ['POST /auth/login', anyone, { body: { email, password } }],
    ['POST /auth/invite/inspect', anyone, { body: { code } }],
    ['POST /auth/invite/accept', anyone, { body: { code, password, name: 'Ola' } }],
    ['POST /auth/setup', [], { body: { code, ...office } }],
    ['GET /auth/forgot', anyone],
    ['POST /auth/forgot', anyone, { body: { email } }],
    ['POST /auth/reset/inspect', anyone, { body: { code: resetCode } }],
    ['POST /auth/reset', anyone, { body: { code: resetCode, password } }],
    ['POST /auth/logout', signedIn],
    ['POST /me/password', signedIn, { body: { currentPassword: password, password } }],
    ['GET /me', signedIn],
    ['PUT /me', ['apprentice'], edit(callers.apprentice.person, { name: 'Emma' })],
    ['POST /me/language', signedIn, { body: { language: 'en' } }],
    ['GET /me/notice-settings', signedIn],
    ['POST /me/notice-settings', signedIn, { body: { muted: [notice.kind] } }],
    ['GET /notices', signedIn],
    ['POST /notices/read', signedIn, { body: { id: notice.id } }],
    ['GET /home', signedIn],
    ['GET /unread', signedIn],
    ['GET /office', signedIn],
    ['PUT /office', admin, edit(settings, { ownTrades: ['Kokk'] })],
  ];
}

function people({ callers, company, emptyCompany, invited, foreign }: Scene): Case[] {
  const { apprentice, deactivated } = callers;
  const newContact = { role: 'company_contact', name: 'Ola', email: newEmail(), orgId: company.id };
  return [
    ['GET /organisations', anyAdmin],
    ['GET /organisations/:id', atCompany, on(company)],
    ['GET /organisations/:id', admin, on(emptyCompany)],
    ['POST /organisations', anyAdmin, { body: { name: 'Ny AS', orgNumber: newOrgNumber() } }],
    ['PUT /organisations/:id', admin, edit(company, { name: 'Ny AS' })],
    ['DELETE /organisations/:id', admin, on(emptyCompany)],
    ['GET /persons', signedIn, { query: { companyId: company.id } }],
    ['GET /persons/:id', parties, on(apprentice)],
    ['GET /persons/:id', ['otherOffice'], on(foreign.apprentice)],
    ['POST /persons', admin, { body: newContact }],
    ['PUT /persons/:id', personal, edit(apprentice.person, { name: 'Emma' })],
    ['POST /persons/:id/invite', admin, on(invited)],
    ['POST /persons/:id/reset-link', admin, on(apprentice)],
    ['POST /persons/:id/deactivate', admin, on(apprentice)],
    ['POST /persons/:id/reactivate', admin, on(deactivated)],
    ['GET /history', anyAdmin, { query: { personId: apprentice.id } }],
  ];
}

function contracts({ company, contract, draft, suspended, invited, neighbour, foreign, callers, ...s }: Scene): Case[] {
  const actions: [string, Request][] = [
    ['activate', on(draft, {})],
    ['suspend', on(contract, {})],
    ['resume', on(suspended, { extendEndDate: true, moveDueDates: true })],
    ['cancel', on(contract, { reason })],
    ['complete', on(contract, {})],
    ['change-company', on(contract, { reason, companyId: neighbour.company.id })],
  ];
  const filter = { query: { companyId: company.id, apprenticeId: contract.apprenticeId } };
  return [
    ['GET /contracts', signedIn, filter],
    ['GET /contracts/export', anyAdmin, filter],
    ['GET /contracts/:id', parties, on(contract)],
    ['GET /contracts/:id', admin, on(draft)],
    ['POST /contracts', admin, { body: { ...terms, companyId: company.id, apprenticeId: invited.id } }],
    ['POST /contracts', [], { body: { ...terms, companyId: company.id, apprenticeId: foreign.apprentice.id } }],
    ['PUT /contracts/:id', admin, edit(contract, { positionPct: 60 })],
    ['PUT /contracts/:id', [], edit(foreign.contract, { responsibleId: callers.admin.id })],
    ['PUT /contracts/:id', [], edit(foreign.contract, { documentUrl: s.looseFile })],
    ['POST /contracts/:id/preview', admin, edit(contract, { positionPct: 60 })],
    ['DELETE /contracts/:id', admin, on(draft)],
    ...actions.flatMap(([action, request]): Case[] => [
      [`POST /contracts/:id/${action}`, admin, request],
      [`POST /contracts/:id/${action}/preview`, admin, request],
    ]),
    ['POST /contracts/:id/change-company', [], on(foreign.contract, { reason, companyId: company.id })],
    ['GET /history', anyAdmin, { query: { contractId: contract.id } }],
    ['GET /attention', anyAdmin],
    ['GET /attention/items', anyAdmin, { query: { group: 'noContact' } }],
  ];
}

function evaluations({ contract, submitted, unsubmitted, extra, callers }: Scene): Case[] {
  const content = { ratings: allRatings, comments: { skills: 'Bra' } };
  return [
    ['GET /evaluations', signedIn, { query: { contractId: contract.id } }],
    ['GET /evaluations/:id', parties, on(submitted)],
    ['GET /evaluations/:id', staff, on(unsubmitted)],
    ['GET /evaluations/:id/pdf', parties, on(submitted)],
    ['GET /evaluations/:id/pdf', staff, on(unsubmitted)],
    ['GET /persons/:id/evaluations/pdf', parties, on(callers.apprentice)],
    ['GET /contracts/:id/evaluations', parties, on(contract)],
    ['PUT /contracts/:id/self-assessment', ['apprentice'], on(contract, content)],
    ['PUT /evaluations/:id', staff, edit(unsubmitted, content)],
    ['POST /evaluations/:id/submit', ['contact'], edit(unsubmitted)],
    ['POST /evaluations/:id/acknowledge', ['apprentice'], edit(submitted)],
    ['POST /evaluations/:id/reopen', admin, on(submitted, {})],
    ['POST /evaluations/:id/move', admin, on(unsubmitted, { dueDate: '2026-09-01' })],
    ['POST /evaluations', admin, { body: { contractId: contract.id, dueDate: '2026-10-01' } }],
    ['DELETE /evaluations/:id', admin, on(extra)],
  ];
}

function followUp({ contract, note, hiddenNote, complaint, neighbour, callers }: Scene): Case[] {
  const next = { ...noteText, contractId: neighbour.contract.id };
  const nextStep = { text: 'Ring', date: today, responsibleId: callers.contact.id };
  return [
    ['GET /follow-up-notes', signedIn, { query: { contractId: contract.id } }],
    ['GET /follow-up-notes/:id', parties, on(note)],
    ['GET /follow-up-notes/:id', staff, on(hiddenNote)],
    ['GET /follow-up-notes/:id', personal, on(complaint)],
    ['POST /follow-up-notes', parties, { body: { ...noteText, contractId: contract.id } }],
    ['POST /follow-up-notes', [], { body: { ...next, attachmentUrl: note.attachmentUrl } }],
    ['POST /follow-up-notes', [], { body: { ...next, nextStep } }],
    // Sending a note's id again gives it back to its author alone.
    ['POST /follow-up-notes', ['apprentice'], { body: { ...next, id: complaint.id } }],
    ['PUT /follow-up-notes/:id', ['contact'], edit(note, { ...noteText, nextStep })],
    ['POST /follow-up-notes/:id/withdraw', ['contact'], on(note)],
    ['POST /follow-up-notes/:id/next-step', staff, on(note, {})],
    ['GET /follow-up-notes/:id/versions', admin, on(note)],
    ['GET /next-steps', signedIn],
    ['GET /follow-up', [...staff, 'otherCompany', 'otherOffice']],
    ['GET /contracts/:id/follow-up-log', parties, on(contract)],
    ['GET /contracts/:id/follow-up-people', parties, on(contract)],
  ];
}

function messages({ message, privateMessage, callers: { apprentice, contact }, neighbour }: Scene): Case[] {
  const inThread = ({ id, threadId }: Scene['message'], admitted: CallerName[]): Case[] => [
    ['GET /threads/:id', admitted, { id: threadId }],
    ['POST /threads/:id/read', admitted, { id: threadId, body: { upToMessageId: id } }],
    ['GET /messages', signedIn, { query: { threadId } }],
    ['GET /messages/:id', admitted, { id }],
    ['POST /messages', admitted, { body: { threadId, body: 'Hei' } }],
  ];
  const subject = 'Hei';
  return [
    ['GET /threads/participants', signedIn],
    ['GET /threads', signedIn, { query: { participantId: apprentice.id } }],
    ['POST /threads', parties, { body: { subject, participantIds: [apprentice.id, contact.id] } }],
    ['POST /threads', [], { body: { subject, participantIds: [contact.id, neighbour.contact.id] } }],
    ...inThread(message, parties),
    ...inThread(privateMessage, personal),
  ];
}

function files({ contract, note, hiddenNote, complaint, message, privateMessage, looseFile }: Scene): Case[] {
  return [
    ['POST /files', signedIn, { file: { name: 'skann.pdf', bytes: '%PDF-1.4\n%%EOF\n' } }],
    ['GET /files/:id', parties, fileAt(contract.documentUrl)],
    ['GET /files/:id', parties, fileAt(note.attachmentUrl)],
    ['GET /files/:id', staff, fileAt(hiddenNote.attachmentUrl)],
    ['GET /files/:id', personal, fileAt(complaint.attachmentUrl)],
    ['GET /files/:id', parties, fileAt(message.imageUrl)],
    ['GET /files/:id', personal, fileAt(privateMessage.imageUrl)],
    ['GET /files/:id', ['apprentice'], fileAt(looseFile)],
  ];
}

function grants({ company, contract, rate, share, claim, nextClaim, ...periods }: Scene): Case[] {
  const newRate = { validFrom: '2026-01-01', monthlyAmountNok: '8000.00', scheme: 'Basis I' };
  const ofCompany = { query: { ...months, companyId: company.id } };
  return [
    ['GET /grant-rates', anyAdmin],
    ['GET /grant-rates/:id', admin, on(rate)],
    ['POST /grant-rates', anyAdmin, { body: newRate }],
    ['PUT /grant-rates/:id', admin, edit(rate, { monthlyAmountNok: '8000.00' })],
    ['DELETE /grant-rates/:id', admin, on(rate)],
    ['POST /grant-rates/preview', admin, { body: { id: rate.id, rate: newRate } }],
    ['GET /grant-choices', anyAdmin],
    ['GET /grant-periods', anyAdmin, { query: { contractId: contract.id } }],
    ['GET /grant-periods/:id', admin, on(periods.paid)],
    ['POST /grant-periods/:id/claim', admin, on(periods.expected, {})],
    ['POST /grant-periods/:id/pay', admin, on(periods.claimed, {})],
    ['POST /grant-periods/:id/reject', admin, on(periods.claimed, { reason })],
    ['POST /grant-periods/:id/reopen', admin, on(periods.rejected)],
    ['POST /grant-periods/:id/settle', admin, on(periods.paid, { note: reason })],
    ['GET /grant-summary', anyAdmin, { query: { year: 2025 } }],
    ['GET /grant-summary/companies', anyAdmin, { query: { year: 2025 } }],
    ['GET /contracts/:id/grant-totals', admin, on(contract)],
    ['GET /grant-overview', anyAdmin],
    ['GET /grant-claims/preview', anyAdmin, ofCompany],
    ['GET /grant-claims/preview/rows', anyAdmin, ofCompany],
    ['POST /grant-claims', admin, { body: nextClaim }],
    ['GET /grant-claims', anyAdmin],
    ['GET /grant-claims/:id', admin, on(claim)],
    ['GET /grant-claims/:id/rows', admin, on(claim)],
    ['POST /grant-claims/:id/pay', admin, on(claim, {})],
    ['GET /grant-claims/:id/document', admin, { id: claim.id, query: { format: 'pdf' } }],
    ['GET /grant-shares', anyAdmin],
    ['GET /grant-shares/:id', admin, on(share)],
    ['POST /grant-shares', admin, { body: { companyId: company.id, validFrom: today, sharePct: 50 } }],
    ['PUT /grant-shares/:id', admin, edit(share, { sharePct: 50 })],
    ['DELETE /grant-shares/:id', admin, on(share)],
    ['GET /grant-statements', anyAdmin, { query: months }],
    ['GET /organisations/:id/grant-statement', admin, { id: company.id, query: { ...months, format: 'xlsx' } }],
  ];
}

function deletion({ callers: { apprentice, contact }, ownRequest, enteredRequest, expired }: Scene): Case[] {
  const approval = on(enteredRequest, { endContract: { reason, date: today } });
  const purge = { body: { contractIds: [expired.id], personIds: [] } };
  return [
    ['GET /deletion-requests', signedIn, { query: { personId: apprentice.id } }],
    ['GET /deletion-requests/:id', personal, on(ownRequest)],
    ['POST /deletion-requests', staff, { body: { personId: contact.id } }],
    ['POST /deletion-requests/:id/withdraw', ['apprentice'], on(ownRequest)],
    ['POST /deletion-requests/:id/preview', admin, approval],
    ['POST /deletion-requests/:id/approve', admin, approval],
    ['POST /deletion-requests/:id/decline', admin, on(ownRequest, { reason })],
    ['GET /persons/:id/export', personal, on(apprentice)],
    ['GET /retention/contracts', anyAdmin],
    ['GET /retention/persons', anyAdmin],
    ['POST /retention/preview', admin, purge],
    ['POST /retention/purge', admin, purge],
  ];
}

function imports({ invited }: Scene): Case[] {
  const move = { field: 'evaluationsHandledUntil', from: '2026-02-01', to: '2026-01-01' };
  return [
    ['POST /imports', anyAdmin, { file: { name: 'liste.csv', bytes: csvOf([newRow()]) } }],
    ['GET /imports/template', anyAdmin],
    ['GET /imports/dates', anyAdmin],
    ['POST /imports/dates/move', anyAdmin, { body: move }],
    ['GET /imports/invitees', anyAdmin],
    ['GET /imports/invitees/count', anyAdmin],
    // The scene has no mail server.
    ['POST /imports/invites', [], { body: { again: true, only: [invited.id] } }],
    ['POST /imports/invites/sheet', admin, { body: { again: true, only: [invited.id] } }],
  ];
}

export const casesIn = (scene: Scene): Case[] =>
  [accounts, people, contracts, evaluations, followUp, messages, files, grants, deletion, imports].flatMap((group) =>
    group(scene),
  );

export function endpointOf(route: string) {
  const [method, path] = route.split(' ');
  return { method: method as 'GET' | 'POST' | 'PUT' | 'DELETE', path };
}
