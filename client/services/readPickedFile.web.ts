import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readPickedFile({ file, name }: DocumentPickerAsset): Promise<Uint8Array> {
  if (!file) throw new Error(`The picker asset "${name}" has no File object`);
  return new Uint8Array(await file.arrayBuffer());
}
