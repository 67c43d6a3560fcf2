import { fileIdOf, fillIn } from '@laeretid/domain';
import type { Zippable } from 'fflate';
import type { Actor } from '../access';
import { readAs, type FileReply, type Services } from '../core';
import { pdfReply } from '../documents';
import { gatherData, gatherFiles, personToExport } from './export-data';
import { exportBlocks, exportWords } from './export-pdf';

export async function exportPerson(services: Services, actor: Actor, id: string): Promise<FileReply> {
  const { language } = actor;
  const caller = readAs(services, actor);
  const person = await personToExport(caller, id);
  const own = readAs(services, { ...actor, id, role: person.role, orgId: person.orgId });
  const data = await gatherData(caller, own, person);
  const files = await gatherFiles(caller, own, data);

  const title = fillIn(exportWords.title[language], { name: person.name });
  const pdf = await pdfReply(title, {
    title,
    language,
    madeOn: caller.today,
    blocks: exportBlocks(data, files, language),
  });
  const entries: Zippable = {
    'data.pdf': pdf.bytes,
    'data.json': Buffer.from(JSON.stringify({ ...data, files }, null, 2)),
  };
  // Images and PDFs are compressed already.
  for (const { url, path } of files) entries[path] = [await services.files.read(fileIdOf(url)), { level: 0 }];
  const { zipSync } = await import('fflate');
  return { name: pdf.name.replace(/pdf$/, 'zip'), contentType: 'application/zip', bytes: zipSync(entries) };
}
