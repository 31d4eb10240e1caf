import type { DocumentRequest } from '@salver/core/api/routes/documents';
import { FILE_FORMATS, type FileFormat } from '@salver/core/rules/files';
import type { ReactNode } from 'react';
import { Button, ButtonBar, space, Stack, type IconName } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { ExportProgress } from './ExportProgress';
import { useExport } from './useExport';

const ICONS: Record<FileFormat, IconName> = { pdf: 'file-text', xlsx: 'grid' };

interface ExportButtonsProps {
  document: DocumentRequest;
  formats?: readonly FileFormat[];
  labels?: Partial<Record<FileFormat, string>>;
  /** Appended to each button's accessible name, where a list repeats the labels. */
  subject?: string;
  compact?: boolean;
  /** Gives the first button the primary fill. */
  primary?: boolean;
  disabled?: boolean;
}

/** One button per format, with the progress of a long export below. */
export function ExportButtons({
  document,
  formats = FILE_FORMATS,
  labels,
  subject,
  compact,
  primary,
  disabled,
}: ExportButtonsProps): ReactNode {
  const t = useText();
  const { start, running } = useExport();
  return (
    <Stack gap={space.sm}>
      <ButtonBar>
        {formats.map((format, index) => {
          const label = labels?.[format] ?? t(`reports.export.${format}`);
          return (
            <Button
              key={format}
              label={label}
              accessibleName={subject && `${label}: ${subject}`}
              icon={ICONS[format]}
              variant={primary && index === 0 ? 'primary' : 'secondary'}
              compact={compact}
              busy={running?.format === format}
              disabled={disabled || (running && running.format !== format)}
              onPress={() => start(document, format)}
            />
          );
        })}
      </ButtonBar>
      {running && <ExportProgress {...running} />}
    </Stack>
  );
}
