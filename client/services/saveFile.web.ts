import type { Download } from '@salver/core/api/fields';
import { MINUTE } from '@salver/core/rules/time';

/** Hands the file to the browser as a download. */
export async function saveFile({ name, contentType, bytes }: Download): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: contentType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
