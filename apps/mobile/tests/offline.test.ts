import type { Person } from '@laeretid/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { launchCameraAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { queryClient, useSession } from '@/services/api';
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

test('the stored cache keeps the newest answers within its bound, for their owner alone', async () => {
  jest.useFakeTimers();
  useSession.setState({ token: 'token', person: { id: 'kari' } as Person });
  for (let id = 1; id <= 5000; id++)
    queryClient.setQueryData(['/contracts/:id', { id }], { name: 'ø'.repeat(600) }, { updatedAt: id });
  await jest.advanceTimersByTimeAsync(3_000);
  const stored = (await AsyncStorage.getItem('laeretid.cache')) ?? '';
  expect(Buffer.byteLength(stored)).toBeLessThan(Platform.OS === 'android' ? 2_000_000 : 3_000_000);

  queryClient.clear();
  await restoreCache('geir');
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  await restoreCache('kari');
  expect(queryClient.getQueryData(['/contracts/:id', { id: 5000 }])).toBeDefined();
  expect(queryClient.getQueryData(['/contracts/:id', { id: 1 }])).toBeUndefined();
});
