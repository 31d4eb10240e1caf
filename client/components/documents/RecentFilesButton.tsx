import type { FileInfo } from '@salver/core/api/routes/files';
import { FILE_RETENTION_DAYS } from '@salver/core/rules/files';
import { useEffect, useState, type ReactNode } from 'react';
import {
  EmptyState,
  IconButton,
  Menu,
  MenuRow,
  ReadView,
  Row,
  Sheet,
  useAction,
} from '@/components/ui';
import { useAgo } from '@/hooks/useAgo';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { downloadFile } from '@/services/exports/exportOnServer';
import { saveFile } from '@/services/saveFile';

const POLL_INTERVAL_MS = 2000;

/** A header action that lists the member's stored exports from all of their devices. */
export function RecentFilesButton(): ReactNode {
  const t = useText();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="folder" label={t('reports.files.title')} onPress={() => setIsOpen(true)} />
      {isOpen && <RecentFilesSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function RecentFilesSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useText();
  const read = useRead('GET /files', {}, { keep: 'never' });
  const { reload } = read;
  const hasPendingFile = read.data?.files.some(({ status }) => status === 'pending');
  useEffect(() => {
    if (!hasPendingFile) return;
    const timer = setInterval(reload, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasPendingFile, reload]);

  return (
    <Sheet
      title={t('reports.files.title')}
      subtitle={t('reports.files.retention', { days: FILE_RETENTION_DAYS })}
      onClose={onClose}
    >
      <ReadView read={read}>
        {({ files }) =>
          files.length === 0 ? (
            <EmptyState
              icon="folder"
              title={t('reports.files.emptyTitle')}
              message={t('reports.files.emptyMessage')}
            />
          ) : (
            <Menu>
              {files.map((file) => (
                <FileRow key={file.id} file={file} />
              ))}
            </Menu>
          )
        }
      </ReadView>
    </Sheet>
  );
}

function FileRow({ file }: { file: FileInfo }): ReactNode {
  const t = useText();
  const send = useSend();
  const formatAge = useAgo();
  const download = useAction(async () => saveFile(await downloadFile(send, file.id)));
  const deleteFile = useAction(() =>
    send('DELETE /files/:fileId', { params: { fileId: file.id } }),
  );
  const hints = {
    pending: t('reports.export.progress', { percent: Math.round(file.progress * 100) }),
    ready: download.busy ? t('reports.files.downloading') : formatAge(file.createdAt),
    failed: t('refusals.export_failed'),
  };
  return (
    <MenuRow
      title={file.name}
      hint={hints[file.status]}
      trailing={
        <Row gap={0}>
          {file.status === 'ready' && (
            <IconButton
              icon="download"
              label={`${t('common.download')}: ${file.name}`}
              onPress={download.run}
            />
          )}
          <IconButton
            icon="trash-2"
            variant="plain"
            label={`${t('common.delete')}: ${file.name}`}
            onPress={deleteFile.run}
          />
        </Row>
      }
    />
  );
}
