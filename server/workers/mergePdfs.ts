import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { serveTask } from '../platform/workerThread';

await serveTask(async (parts: Uint8Array[]) => {
  const merged = await PDFDocument.create();
  for (const part of parts) {
    const source = await PDFDocument.load(part, { parseSpeed: ParseSpeeds.Fastest });
    merged.setTitle(source.getTitle() ?? '');
    for (const page of await merged.copyPages(source, source.getPageIndices())) {
      merged.addPage(page);
    }
  }
  return merged.save({ objectsPerTick: Infinity });
});
