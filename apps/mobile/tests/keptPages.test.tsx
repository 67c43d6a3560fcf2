import { afterVisit, pageOfHref, type KeptPage } from '@/components/shell/keptPages';

/** The ids of the mounted pages after these visits, the shown one first. */
const mountedAfter = (...visits: [name: string, params?: object][]) =>
  visits
    .reduce<KeptPage[]>(
      (pages, [name, params], key) => afterVisit(pages, { key: `${key}`, name, params }, <></>, 2),
      [],
    )
    .map(({ id }) => id);

test('the same address takes over its page, and another filter does not', () => {
  const list = 'contracts/index';
  expect(mountedAfter([list, { q: undefined }], ['profile'], [list])).toEqual([1, 2]);
  expect(mountedAfter([list], ['profile'], [list, { q: 'Emma' }])).toEqual([3, 2, 1]);
});

test('a link finds the page of its address, whatever the order of its filters', () => {
  const pages = [
    { name: 'index' },
    { name: 'contracts/index', params: { status: 'active', q: 'Ås & sønn?' } },
    { name: 'apprentices/[id]', params: { id: '7', screen: 'evaluations' } },
  ].map((route, id) => ({ id, route: { key: `${id}`, ...route }, content: <></> }));
  const found = (href: string) => pageOfHref(pages, href)?.id;

  expect(found('/')).toBe(0);
  expect(found(`/contracts?q=${encodeURIComponent('Ås & sønn?')}&status=active`)).toBe(1);
  expect(found('/apprentices/7/evaluations')).toBe(2);
  expect(['/contracts', '/apprentices/7', '/apprentices/8/evaluations'].map(found)).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('the page that was left longest ago gives way', () => {
  expect(mountedAfter(['index'], ['more'], ['profile'], ['index'], ['settings'])).toEqual([4, 1, 3]);
});

test("a form's own page starts afresh", () => {
  expect(mountedAfter(['contracts/new'], ['index'], ['contracts/new'])).toEqual([3, 2]);
});
