import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { sizeOf } from './bytes';

/** A file on the device: at `uri` on a phone, and in `blob` on the web. */
export type PickedFile = { name: string; mimeType: string; size: number; uri: string; blob?: Blob };

export type PhotoSource = 'camera' | 'library';

type Asset = { uri: string; mimeType?: string; file?: Blob };

function picked({ uri, mimeType, file: blob }: Asset, name: string): PickedFile {
  return { name, uri, blob, mimeType: mimeType || 'application/octet-stream', size: sizeOf({ uri, blob }) };
}

/** Resolves to nothing when the person cancels. A browser takes `mimeTypes` as a hint only. */
export async function pickDocument(mimeTypes?: string[]): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets ?? [];
  return asset && picked(asset, asset.name);
}

const photoOptions: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.8,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const isDenial = (error: unknown) => /PERMISSION/.test(String((error as { code?: string }).code));

export async function pickPhoto(source: PhotoSource): Promise<PickedFile | 'denied' | undefined> {
  // The system's photo picker needs no permission as a rule, and a browser asks by itself.
  if (source === 'camera' && Platform.OS !== 'web') {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  }
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    const [asset] = (await launch(photoOptions)).assets ?? [];
    return asset && picked(asset, asset.fileName ?? 'bilde.jpg');
  } catch (error) {
    if (isDenial(error)) return 'denied';
    throw error;
  }
}
