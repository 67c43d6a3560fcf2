import { network } from './fakeNetwork';
import { contractsApi, type Person } from '@laeretid/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { launchCameraAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { queryClient, useSession } from '@/services/api';
import { MAX_ANSWERS } from '@/services/api/cache';
import { readAhead, readKey } from '@/services/api/reading';
import { restoreCache } from '@/services/api/storedCache';
import { pickPhoto } from '@/services/files';

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
}));
jest.mock('@/services/device/handOverFile', () => ({ forgetHandedFiles: () => {} }));

test('the camera is not opened without permission', async () => {
  expect(await pickPhoto('camera')).toBe('denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('the cache keeps the newest answers within its bounds, for their owner alone', async () => {
  jest.useFakeTimers();
  useSession.setState({ token: 'token', person: { id: 'kari' } as Person });
  for (let id = 1; id <= 2000; id++)
    queryClient.setQueryData(['/contracts/:id', { id }], { name: 'ø'.repeat(2000) }, { updatedAt: id });
  expect(queryClient.getQueryCache().getAll()).toHaveLength(MAX_ANSWERS);
  await jest.advanceTimersByTimeAsync(3_000);
  const stored = (await AsyncStorage.getItem('laeretid.cache')) ?? '';
  expect(Buffer.byteLength(stored)).toBeLessThan(Platform.OS === 'android' ? 2_000_000 : 3_000_000);

  queryClient.clear();
  await restoreCache('geir');
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  await restoreCache('kari');
  expect(queryClient.getQueryData(['/contracts/:id', { id: 2000 }])).toBeDefined();
  expect(queryClient.getQueryData(['/contracts/:id', { id: 1 }])).toBeUndefined();
});

test.each([
  [403, 'forbidden', false],
  [404, 'not_found', false],
  [503, 'server_fault', true],
])('after a %i (%s), the cached record is kept: %s', async (status, code, isKept) => {
  jest.useFakeTimers();
  const server = 'https://kontor.example';
  useSession.setState({ server, token: `token-${status}`, person: { id: 'geir' } as Person });
  const answer = async (reply: { status?: number; data: unknown }) => {
    network.answers = { [`GET ${server}/api/contracts/first`]: reply };
    await queryClient.invalidateQueries();
    void readAhead(contractsApi.get, { id: 'first' }).catch(() => {});
    await jest.advanceTimersByTimeAsync(3_000);
    return {
      inMemory: queryClient.getQueryData(readKey(contractsApi.get, { id: 'first' })) !== undefined,
      stored: (await AsyncStorage.getItem('laeretid.cache'))?.includes('Emma Solberg'),
    };
  };
  expect(await answer({ data: { apprenticeName: 'Emma Solberg' } })).toEqual({ inMemory: true, stored: true });
  expect(await answer({ status, data: { code, message: '' } })).toEqual({ inMemory: isKept, stored: isKept });
});
