import type { Download } from '@salver/core/api/fields';
import type { PrintJob } from '@salver/core/api/routes/documents';
import { CONTENT_TYPES } from '@salver/core/rules/files';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

/** Renders `html` to a PDF with the phone's own print engine. */
export async function printOnDevice({ fileName, html, page }: PrintJob): Promise<Download> {
  const { width, height, margin } = page;
  // iOS takes its margins from this option. Android takes them from the template's `@page` rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, width, height, margins });
  const temporaryFile = new File(uri);
  const bytes = await temporaryFile.bytes();
  temporaryFile.delete();
  return { name: fileName, contentType: CONTENT_TYPES.pdf, bytes };
}
