import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Reads the picker's copy of a document, then deletes that copy from the app's cache. */
export async function readPickedFile(asset: DocumentPickerAsset): Promise<Uint8Array> {
  const file = new File(asset.uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
