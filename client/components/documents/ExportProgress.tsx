import { useEffect, useState, type ReactNode } from 'react';
import { Button, ProgressBar, Row, space, Stack, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import type { RunningExport } from './useExport';

/** Shorter exports show only the button's spinner, so that the layout does not jump. */
const DISPLAY_DELAY_MS = 1500;

export function ExportProgress({ progress, cancel }: RunningExport): ReactNode {
  const t = useText();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  const percent = Math.round(progress * 100);
  return (
    <Row gap={space.md}>
      <Stack gap={space.xs} grow>
        <Text variant="caption" tone="muted" tabular>
          {t('reports.export.progress', { percent })}
        </Text>
        <ProgressBar value={progress} label={t('reports.export.preparing')} />
      </Stack>
      <Button label={t('common.cancel')} variant="text" compact onPress={cancel} />
    </Row>
  );
}
