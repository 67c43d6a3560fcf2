import {
  importsApi,
  limits,
  type EndpointInput,
  type HandoverMove,
  type InviteeFilter,
  type InviteeSelection,
} from '@laeretid/domain';
import { listSource, refreshScreen, saveFile, send, SLOW_CALL_MS, usePagedList, useRead } from '../api';
import { pickDocument, uploadTo, type PickedFile } from '../files';

export type ImportQuery = NonNullable<EndpointInput<typeof importsApi.run>['query']>;

type Options = Parameters<typeof uploadTo>[3];

export async function pickSpreadsheet(): Promise<PickedFile | undefined> {
  // Phones disagree on the type of a CSV file, so every file is offered and the server judges it.
  const file = await pickDocument();
  if (!file?.blob || file.size > limits.fileBytes) return file;
  // What is imported must be what was checked, also if the file is saved again meanwhile.
  return { ...file, blob: new Blob([await file.blob.arrayBuffer()]) };
}

export const checkImport = (file: PickedFile, query: ImportQuery, options: Options) =>
  uploadTo(importsApi.run, { query: { ...query, dryRun: true } }, file, options);

export async function runImport(file: PickedFile, query: ImportQuery, options: Options) {
  const report = await uploadTo(importsApi.run, { query }, file, options);
  void refreshScreen();
  return report;
}

export const saveImportTemplate = () => saveFile(importsApi.template);

export const useHandoverDates = () => useRead(importsApi.handoverDates);
export const moveHandoverDate = (body: HandoverMove) =>
  send(importsApi.moveHandoverDate, { body }, { timeout: SLOW_CALL_MS });

export const useInvitees = (query: InviteeFilter) => usePagedList(listSource(importsApi.invitees, { query }));
export const useInviteeCount = (query: InviteeFilter) => useRead(importsApi.countInvitees, { query });

export const mailInvites = (body: InviteeSelection) =>
  send(importsApi.mailInvites, { body }, { timeout: SLOW_CALL_MS });

export const printInvites = (body: InviteeSelection) =>
  saveFile(importsApi.printInvites, { body }).finally(refreshScreen);
