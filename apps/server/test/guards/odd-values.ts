import type { Scene } from './scene';

/** JSON that `JSON.stringify` cannot write. */
class RawJson {
  constructor(readonly text: string) {}
}

export function toJson(value: unknown): string {
  if (value instanceof RawJson) return value.text;
  if (Array.isArray(value)) return `[${value.map(toJson).join()}]`;
  if (!value || typeof value !== 'object') return JSON.stringify(value ?? null);
  return `{${Object.entries(value).map(([key, inner]) => `${JSON.stringify(key)}:${toJson(inner)}`)}}`;
}

/** Odd, yet valid in any text field. */
export const oddText = `=1+1 <b>"Ás'</b> %_\\ {name} $& $1 \u202e\u0001\uffff 😀 漢 \u0301`;

export const unstorable = ['a\0b', 'a\ud800b'];

export const oddValues: unknown[] = [
  ...[null, true, '', ' ', '\r\n', 'x'.repeat(201), 'ø'.repeat(10_001), '\ufdfa'.repeat(200), oddText, '\u0301'],
  ...['__proto__', 'constructor', "'; --", '%', '../../x', 'NaN', '1e400', '99999999.99', '-0.01', '0'],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, new RawJson('1e999'), new RawJson('-0')],
  ...[[], [null], ['a', 'a'], [[]], Array(2_000).fill('a'), {}, { toString: null }, { length: 1e9 }],
  new RawJson('['.repeat(20_000) + ']'.repeat(20_000)),
  new RawJson(`${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`),
  new RawJson('{"__proto__":{"role":"admin"}}'),
];

const cursorOf = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('base64url');

const cursors = [1, 2, 3, 4]
  .flatMap((length) => ['x', '', '9'.repeat(30), '\0', 7].map((part) => cursorOf(Array(length).fill(part))))
  .concat('%', cursorOf({}));

const dates = ['2026-02-30', '0000-00-00', '1900-01-01', '2199-12-31', '9999-12-31', '2025-08-01', '2027-08-01'];
const months = ['2026-13', '1900-01', '2199-12', '0000-01'];
const timestamps = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999999Z', '2026-02-30T00:00:00Z'];

/** Values that have the right shape for this field, so that they get past validation or nearly. */
export function nearMisses(field: string, scene: Scene): unknown[] {
  const { callers, company, draft, expired, note, message, invited, settings } = scene;
  const ids = [callers.admin, callers.deactivated, company, draft, expired, note, message, invited, settings]
    .map(({ id }) => id)
    .concat(message.threadId, '00000000-0000-0000-0000-000000000000');
  if (field === 'cursor') return cursors;
  if (field === 'updatedAt') return timestamps;
  if (/^id$|Id$/.test(field)) return ids;
  if (/Ids$|^only$|^except$/.test(field)) return ids.map((id) => [id, id]);
  if (/Url$/.test(field)) return [scene.looseFile, note.attachmentUrl, `/api/files/${'-'.repeat(36)}`];
  if (/^(from|to|month)$/.test(field)) return [...months, ...dates];
  if (/Nok$/.test(field)) return ['0', '99999999.99', '100000000'];
  return /date$|Until$|From$|On$/i.test(field) ? dates : [];
}

export const brokenJson: (string | Uint8Array)[] = [
  ...['{', 'null', '[]', '"text"', '7', '{"a":1,}', '\ufeff{}', '{"a":1,"a":2}', '['.repeat(100_000)],
  new Uint8Array([0x7b, 0xff, 0xfe, 0x7d]),
];

const PDF = '%PDF-1.4\n%%EOF\n';
const part = (disposition: string, content = PDF) =>
  `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
const named = (name: string, content?: string) => part(`name="file"; filename="${name}"`, content);

/** Bodies for the boundary `b`. */
export const brokenMultipart: string[] = [
  '',
  'no boundary here',
  '--b--\r\n',
  '--b\r\nContent-Disposition: form-data; name="file"; filen',
  named('cut-off.pdf'),
  `--b\r\n\r\n${PDF}\r\n--b--\r\n`,
  ...[
    part('name="file"'),
    part('name="other"; filename="a.pdf"'),
    part('name="__proto__"') + named('a.pdf'),
    part('filename="a.pdf"'),
    part('name="file"\r\nContent-Type: application/octet-stream'),
    part('name="note"\r\nContent-Type: application/json', '{') + named('a.pdf'),
    part(`name="file"; filename*=utf-8''%ED%A0%80%00.pdf`),
    part(`name="file"; filename*=nonsense''a.pdf`),
    part('name="note"').repeat(50) + named('a.pdf'),
    named('a.pdf') + named('b.pdf'),
    ...['', '.', '../../a.pdf', 'a\0.pdf', '%', '%00%0d%0a', '😀'.repeat(3_000), 'x'.repeat(100_000), oddText].map(
      (name) => named(name),
    ),
    ...['', 'PK\x03\x04', 'GIF89a', 'II*\0', '<svg onload="x"/>', '"', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'].map(
      (content) => named('a.png', content),
    ),
  ].map((parts) => `${parts}--b--\r\n`),
];
