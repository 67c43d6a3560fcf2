import { errorReply } from '@laeretid/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { routeKey } from '../../src/core/workers';
import { routes } from '../../src/routes';
import { casesIn, endpointOf, type Case, type Request } from './cases';
import { brokenJson, brokenMultipart, nearMisses, oddText, oddValues, toJson, unstorable } from './odd-values';
import { startRollbackServer, type RollbackServer } from './rollback';
import { buildScene, today, type Scene } from './scene';

const SEED = 2026;
// BAD_INPUT_VALUES=100 tries every value in every field.
const VALUES_PER_FIELD = Number(process.env.BAD_INPUT_VALUES ?? 3);

interface Operation {
  parameters?: { name: string; in: string }[];
  requestBody?: { content: Record<string, { schema: { properties?: object } }> };
}

let server: RollbackServer;
let scene: Scene;
let cases: Case[];
let operations: Map<string, Operation>;
let picks = 0;

beforeAll(async () => {
  server = await startRollbackServer(today);
  scene = await buildScene(server);
  cases = casesIn(scene);
  server.beforeRollback = () => {};
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  operations = new Map(
    Object.entries<Record<string, Operation>>(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path.replace('/api', '').replace('{id}', ':id')}`,
        operation,
      ]),
    ),
  );
});
afterAll(() => server.close());

function someOf<T>(values: T[]): T[] {
  const count = Math.min(VALUES_PER_FIELD, values.length);
  return fc.sample(fc.subarray(values, { minLength: count, maxLength: count }), {
    seed: SEED + picks++,
    numRuns: 1,
  })[0];
}

const valuesFor = (field: string) => [
  ...someOf([...unstorable, ...oddValues]),
  unstorable[0],
  ...someOf(nearMisses(field, scene)),
];

const asText = (value: unknown) => (typeof value === 'string' ? value : toJson(value)).slice(0, 1_500);

type Variant = Request & { raw?: [contentType: string, body: string | Uint8Array] };

/** The valid request with one thing wrong at a time. */
function* variantsOf(valid: Request, { parameters = [], requestBody }: Operation): Generator<Variant> {
  for (const { name, in: place } of parameters) {
    for (const value of valuesFor(name)) {
      yield place === 'path' ? { ...valid, id: asText(value) } : { ...valid, query: { ...valid.query, [name]: value } };
    }
    if (place === 'query') yield { ...valid, query: { ...valid.query, [name]: ['1', '2'] } };
  }
  const json = requestBody?.content['application/json'];
  for (const name of Object.keys(json?.schema.properties ?? {})) {
    const withValue = (value: unknown) => ({ ...valid, body: { ...valid.body, [name]: value } });
    yield* valuesFor(name).map(withValue);
    const nested = valid.body?.[name];
    if (nested?.constructor !== Object) continue;
    for (const key of Object.keys(nested)) yield* valuesFor(key).map((value) => withValue({ ...nested, [key]: value }));
  }
  const raws: NonNullable<Variant['raw']>[] = [
    ...brokenJson.map((body): [string, typeof body] => ['application/json', body]),
    ['text/plain', 'text'],
    ['application/x-www-form-urlencoded', 'a=1'],
    ['multipart/form-data', 'no boundary'],
    [';;', '{}'],
  ];
  if (requestBody) yield* (valid.file ? raws : someOf(raws)).map((raw) => ({ ...valid, raw }));
  if (valid.file)
    for (const body of brokenMultipart) yield { ...valid, raw: ['multipart/form-data; boundary=b', body] };
}

function send([route, [caller = 'admin']]: Case, { id = '', query = {}, body, file, raw }: Variant) {
  const { method, path } = endpointOf(route);
  const search = Object.entries(query).flatMap(([name, value]) =>
    (Array.isArray(value) ? value.slice(0, 2) : [value]).map((one) => [name, asText(one)]),
  );
  const form = new FormData();
  if (file) form.set('file', new Blob([file.bytes]), file.name);
  const [contentType, payload] = raw ?? (body ? ['application/json', toJson(body)] : [undefined, file && form]);
  const url = `${server.url}/api${path.replace(':id', () => encodeURIComponent(Buffer.from(id).toString()))}`;
  return fetch(`${url}?${new URLSearchParams(search)}`, {
    method,
    headers: {
      authorization: `Bearer ${scene.callers[caller].token}`,
      ...(contentType && { 'content-type': contentType }),
    },
    body: payload,
  });
}

async function expectClearAnswer(tried: Case, variant: Variant): Promise<number> {
  const response = await send(tried, variant);
  const text = await response.text();
  const fault = response.status >= 500 ? server.log.at(-1)?.slice(0, 700) : '';
  const what = `${tried[0]} ${toJson(variant).slice(0, 400)} got ${text.slice(0, 100)} ${fault}`;
  expect.soft([200, 400, 401, 403, 404, 409, 413, 415, 422], what).toContain(response.status);
  if (!response.ok) expect.soft(errorReply.safeParse(JSON.parse(text)).success, what).toBe(true);
  return response.status;
}

test('the OpenAPI document has every route', () => {
  expect([...operations.keys()].sort()).toEqual(routes.map(routeKey).sort());
});

test.each(routes.map(routeKey))('%s gives a clear answer to bad input', async (route) => {
  const valid = cases.find(([name]) => name === route)!;
  for (const variant of variantsOf(valid[2] ?? {}, operations.get(route)!)) await expectClearAnswer(valid, variant);
});

test('odd text that was saved breaks no list, document or export', async () => {
  server.beforeRollback = undefined;
  const textFields = /^(name|trade|text|subject|body|summary|goals|comment|reason|note|county|scheme|contactName)$/;
  const harmless =
    /^(PUT|POST \/(threads|messages|follow-up-notes|grant-rates)$|.*(acknowledge|reject|settle|decline))/;
  let saved = 0;
  for (const tried of cases.filter(([route, admitted]) => harmless.test(route) && admitted.length > 0)) {
    const { properties = {} } = operations.get(tried[0])!.requestBody!.content['application/json'].schema;
    const texts = Object.keys(properties).flatMap((name) => (textFields.test(name) ? [[name, oddText]] : []));
    const body = { ...tried[2]?.body, ...Object.fromEntries(texts) };
    if ((await expectClearAnswer(tried, { ...tried[2], body })) === 200) saved++;
  }
  expect(saved).toBeGreaterThan(15);

  for (const tried of cases.filter(([route]) => route.startsWith('GET'))) {
    expect.soft(await expectClearAnswer(tried, tried[2] ?? {}), tried[0]).toBe(200);
  }
  const { id } = scene.ownRequest;
  const request = await scene.callers.apprentice.send(endpointOf('POST /deletion-requests'), { body: {} });
  const erasure = { id: request.ok ? (await request.json()).id : id, body: {} };
  expect(await expectClearAnswer(['POST /deletion-requests/:id/approve', ['admin']], erasure)).toBe(200);
});
