import type { JobTitle } from '@salver/core/api/routes/jobTitles';
import { useState, type ReactNode } from 'react';
import { JobTitleSheet } from '@/components/payroll/JobTitleSheet';
import { useRateText } from '@/components/payroll/useRateText';
import {
  Badge,
  Card,
  EmptyState,
  Icon,
  InfoLine,
  List,
  ReadView,
  Row,
  Screen,
  Text,
  space,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';

export default function JobTitlesScreen(): ReactNode {
  const t = useText();
  const read = useRead('GET /job-titles');
  const [editor, setEditor] = useState<{ jobTitleId?: string }>();
  const createAction = { label: t('payroll.jobTitles.new'), onPress: () => setEditor({}) };
  const jobTitles = read.data?.jobTitles ?? [];
  return (
    <Screen fill read={read} fab={jobTitles.length > 0 && createAction}>
      <ReadView read={read}>
        {() => (
          <List
            items={[...jobTitles].sort((a, b) => Number(a.archived) - Number(b.archived))}
            keyOf={(jobTitle) => jobTitle.id}
            columns={{ tablet: 2, wide: 3 }}
            renderItem={(jobTitle) => (
              <JobTitleCard
                jobTitle={jobTitle}
                onPress={() => setEditor({ jobTitleId: jobTitle.id })}
              />
            )}
            empty={
              <EmptyState
                icon="briefcase"
                title={t('payroll.jobTitles.none')}
                message={t('payroll.jobTitles.noneHint')}
                action={createAction}
              />
            }
          />
        )}
      </ReadView>
      {editor && (
        <JobTitleSheet
          jobTitle={jobTitles.find(({ id }) => id === editor.jobTitleId)}
          onClose={() => setEditor(undefined)}
        />
      )}
    </Screen>
  );
}

function JobTitleCard({ jobTitle, onPress }: { jobTitle: JobTitle; onPress(): void }): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatRate = useRateText();
  const today = useToday();
  const { name, archived, pay } = jobTitle;
  const nextRate = pay?.rates.find(({ fromDate }) => fromDate > today);
  return (
    <Card stripe={archived ? 'neutral' : 'blue'} gap={space.sm} onPress={onPress} grow>
      <Row>
        <Text variant="title" grow>
          {name}
        </Text>
        {archived && <Badge label={t('payroll.jobTitles.archived')} />}
        <Icon name="chevron-right" tone="muted" />
      </Row>
      {pay && (
        <>
          <InfoLine icon="credit-card" tone="text">
            {formatRate(pay.hourlyRate)}
          </InfoLine>
          <InfoLine icon="clock">
            {t('payroll.jobTitles.overtime', {
              multiplier: format.number(Number(pay.overtimeMultiplier), 4),
              hours: format.hours(pay.dailyHoursBeforeOvertime),
            })}
          </InfoLine>
        </>
      )}
      {nextRate?.hourlyRate ? (
        <InfoLine icon="calendar" tone="blue">
          {t('payroll.jobTitles.nextRate', {
            rate: formatRate(nextRate.hourlyRate),
            date: format.date(nextRate.fromDate),
          })}
        </InfoLine>
      ) : null}
    </Card>
  );
}
