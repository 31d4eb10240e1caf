import { Refusal } from '@salver/core/api/refusal';
import { MEGABYTE, STAFF_FILE_LIMITS } from '@salver/core/rules/staffFile/fields';
import { getDocumentAsync } from 'expo-document-picker';
import { readPickedFile } from './readPickedFile';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/**
 * Opens the system file picker, and resolves to null if it is cancelled. All types are allowed,
 * since Android providers report CSV under many MIME types. The server checks the content.
 */
export async function pickStaffFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const limitMb = STAFF_FILE_LIMITS.fileMb;
  if ((asset.size ?? 0) > limitMb * MEGABYTE) throw new Refusal('too_large', { limitMb });
  return { name: asset.name, bytes: await readPickedFile(asset) };
}
