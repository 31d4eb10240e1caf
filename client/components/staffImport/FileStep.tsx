import { STAFF_FILE_LIMITS } from '@salver/core/rules/staffFile/fields';
import type { ReactNode } from 'react';
import {
  Banner,
  Button,
  Card,
  IconTile,
  InfoLine,
  space,
  Stack,
  Text,
  type Action,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

export function FileStep({ pickFile, error }: { pickFile: Action; error?: string }): ReactNode {
  const t = useText();
  const format = useFormat();
  const limits = {
    rows: format.number(STAFF_FILE_LIMITS.rows),
    megabytes: STAFF_FILE_LIMITS.fileMb,
  };
  return (
    <>
      {error !== undefined && <Banner tone="red" message={error} />}
      <Card padding={space.section} gap={space.lg}>
        <Stack align="center">
          <IconTile name="upload" tone="blue" />
          <Text variant="section" heading={2} align="center">
            {t('staffImport.file.title')}
          </Text>
          <Text tone="muted" align="center">
            {t('staffImport.file.message', limits)}
          </Text>
        </Stack>
        <Button
          label={t('staffImport.file.choose')}
          icon="file-text"
          busy={pickFile.busy}
          onPress={pickFile.run}
        />
      </Card>
      <Stack>
        <InfoLine icon="columns">{t('staffImport.file.columnsTip')}</InfoLine>
        <InfoLine icon="globe">{t('staffImport.file.headingsTip')}</InfoLine>
        <InfoLine icon="refresh-cw">{t('staffImport.file.repeatTip')}</InfoLine>
      </Stack>
    </>
  );
}
