import { readFile, writeFile } from 'node:fs/promises';
import {
  dataFates,
  dataInventory,
  dataKindNames,
  dataKinds,
  declaredColumns,
  fileInventory,
  type DataKind,
} from '@laeretid/domain';
import { expect, expectTypeOf, onTestFinished, test } from 'vitest';
import type { HolderKind } from '../../src/files/tables';
import { startTestServer } from '../support';

test('every column of the migrated database is declared, once', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const tables = await server.services.database.reader.introspection.getTables();
  const migrated = tables.flatMap(({ name, columns }) => columns.map((column) => `${name}.${column.name}`));
  const declared = Object.entries(dataInventory).flatMap(([name, table]) =>
    declaredColumns(table).map(({ column }) => `${name}.${column}`),
  );
  expect(declared.sort(), 'Declare it in packages/domain/src/deletion/inventory.ts').toEqual(migrated.sort());
  expectTypeOf<keyof typeof fileInventory>().toEqualTypeOf<HolderKind | 'unattached'>();
});

test('whatever is declared as erased lies where an erasure reaches it', () => {
  for (const [name, { holds, person, parents }] of Object.entries(dataInventory)) {
    for (const kind of Object.keys(holds) as DataKind[]) {
      const { fate } = dataKinds[kind];
      if (fate === 'erased' && kind !== 'company_contact') expect(person, `${name}: ${kind}`).toBeDefined();
      if (fate === 'erased_for_apprentice' && name !== 'contracts') expect(parents, `${name}: ${kind}`).toBeDefined();
    }
  }
});

function rowOf(kind: DataKind): string[] {
  const { en, fate, exported, mentions } = dataKinds[kind];
  const columns = Object.entries(dataInventory).flatMap(([name, { holds }]) =>
    holds[kind] ? [`\`${name}\`: ${holds[kind].join(', ')}`] : [],
  );
  const files = Object.entries(fileInventory).flatMap(([holder, held]) => (held === kind ? [`files (${holder})`] : []));
  const elsewhere = mentions && fate !== 'replaced' ? "; mentions are replaced in others'" : '';
  return [en, dataFates[fate].en + elsewhere, exported ? 'yes' : 'no', [...files, ...columns].join('<br>')];
}

test('docs/privacy.md shows the declaration', async () => {
  const file = new URL('../../../../docs/privacy.md', import.meta.url);
  const rows = [['Data', 'On deletion', 'In the export', 'Where'], ['-', '-', '-', '-'], ...dataKindNames.map(rowOf)];
  const table = rows.map((cells) => `| ${cells.join(' | ')} |\n`).join('');
  const page = await readFile(file, 'utf8');
  const current = page.replace(/(<!-- prettier-ignore-start -->\n)[^]*(<!-- prettier-ignore-end -->)/, `$1${table}$2`);
  expect(current).toContain(table);
  if (process.env.UPDATE_DOCS) await writeFile(file, current);
  else expect(page, 'Run this test with UPDATE_DOCS=1').toBe(current);
});
