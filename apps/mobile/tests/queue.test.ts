import { network } from './fakeNetwork';
import type { Person } from '@laeretid/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { Directory, File, Paths } from 'expo-file-system';
import { endSession, useSession } from '@/services/api';
import { keepText, keptText, queueNote, useQueue } from '@/services/offline';
import { sendQueue, showQueue } from '@/services/offline/sending';
import { loadTypedText } from '@/services/offline/typedText';
import firstFormat from './queue-format-1.json';

const server = 'https://kontor.example';
const settled = () => new Promise((resolve) => setTimeout(resolve, 20));
const copy = (id = 'note-1') => new File(new Directory(Paths.document, 'queue', 'geir'), id);
const posts = () => network.requests.filter(({ url }) => url === '/api/follow-up-notes');

async function signInAs(id: string) {
  useSession.setState({ server, token: `token-${id}`, person: { id } as Person, ended: null });
  await Promise.all([showQueue(), loadTypedText(id)]);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  network.requests = [];
  network.answers = {
    [`POST ${server}/api/files`]: { data: { url: '/api/files/new' } },
    [`POST ${server}/api/follow-up-notes`]: { data: {} },
  };
  await signInAs('geir');
  onlineManager.setOnline(false);
  const photo = new File(Paths.cache, 'photo.jpg');
  photo.create();
  photo.write('pixels');
  keepText('form', 'Halvferdig');
  await queueNote({
    body: { id: 'note-1', contractId: 'contract', date: '2026-01-15', type: 'visit', text: 'Fra kjelleren' },
    file: { name: 'photo.jpg', mimeType: 'image/jpeg', size: 6, uri: photo.uri },
    apprenticeId: 'emma',
    label: 'Emma',
  });
  // The system may empty the picker's folder at any time.
  photo.delete();
  onlineManager.setOnline(true);
});

test('a note and its photo outlast an expired sign-in, and are sent only as their author', async () => {
  expect(await copy().text()).toBe('pixels');
  endSession('expired');
  await signInAs('kari');
  await sendQueue();
  expect([useQueue.getState().items, network.requests, keptText('form')]).toEqual([[], [], undefined]);

  endSession('left');
  await signInAs('geir');
  await sendQueue();
  expect(keptText('form')).toBe('Halvferdig');
  expect(posts().map(({ headers, data }) => [headers.Authorization, JSON.parse(data).attachmentUrl])).toEqual([
    ['Bearer token-geir', '/api/files/new'],
  ]);
  expect(copy().exists).toBe(false);
});

test('an upload that the server has cleared is uploaded again', async () => {
  const route = `POST ${server}/api/follow-up-notes`;
  delete network.answers[route];
  await sendQueue();
  Object.defineProperty(network.answers, route, {
    get: () => (posts().length === 2 ? { status: 422, data: { code: 'unknown_file', message: '' } } : { data: {} }),
  });
  await sendQueue();
  expect(network.requests.filter(({ url }) => url === '/api/files')).toHaveLength(2);
  expect(useQueue.getState().items).toEqual([]);
});

// A phone may hold these through any later release, so never edit the fixture. A new format gets a new one.
test('a queue stored in the first format is sent, with its attachments', async () => {
  await AsyncStorage.clear();
  for (const item of firstFormat) await AsyncStorage.setItem(item.key, JSON.stringify(item));
  copy('note-2').create();
  copy('note-2').write('pixels');
  network.answers[`PUT ${server}/api/evaluations/first`] = { data: { updatedAt: '2026-01-15T09:00:00.000Z' } };
  await sendQueue();

  const [upload, ...writes] = network.requests;
  expect(upload?.url).toBe('/api/files');
  expect(writes.map(({ data }) => JSON.parse(data))).toMatchObject([
    { id: 'note-2', text: 'Med bilde', attachmentUrl: '/api/files/new' },
    { id: 'note-3', text: 'Lastet opp', attachmentUrl: '/api/files/earlier' },
    { summary: 'Fra kjelleren', ratings: { safety: 3 }, updatedAt: '2026-01-14T09:00:00.000Z' },
  ]);
  expect(useQueue.getState().items).toMatchObject([{ id: 'note-4', body: { text: 'Avvist' } }]);
  expect(copy('note-2').exists).toBe(false);
});

test.each([[['left']], [['revoked']], [['expired', 'left']]] as const)(
  'ending as %j clears the device',
  async (ends) => {
    for (const end of ends) endSession(end);
    await settled();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(copy().exists).toBe(false);
  },
);
