import type { DocumentRequest } from '@salver/core/api/routes/documents';
import type { FileFormat } from '@salver/core/rules/files';
import { useState } from 'react';
import { useAction } from '@/components/ui';
import { useLanguage } from '@/contexts/LanguageContext';
import { useSend } from '@/hooks/useSend';
import { exportFile } from '@/services/exports/exportFile';
import { saveFile } from '@/services/saveFile';

export interface RunningExport {
  format: FileFormat;
  /** From 0 to 1. */
  progress: number;
  cancel(): void;
}

interface Exporter {
  /** Exports and saves the document. A failure shows a toast with Retry. */
  start(document: DocumentRequest, format: FileFormat): Promise<void>;
  running: RunningExport | undefined;
}

export function useExport(): Exporter {
  const send = useSend();
  const { language, locale } = useLanguage();
  const [running, setRunning] = useState<RunningExport>();

  const { run } = useAction(async (document: DocumentRequest, format: FileFormat) => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number): void =>
      setRunning({ format, progress, cancel: () => controller.abort() });
    onProgress(0);
    const request = { document, format, language, locale };
    const file = await exportFile(request, { send, signal, onProgress }).finally(() =>
      setRunning(undefined),
    );
    if (file && !signal.aborted) await saveFile(file);
  });
  return { start: run, running };
}
