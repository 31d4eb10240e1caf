import type { Download } from '@salver/core/api/fields';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Writes the file on the phone and opens the share sheet, from which it is saved or sent. */
export async function saveFile({ name, contentType, bytes }: Download): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: contentType, dialogTitle: name });
}
