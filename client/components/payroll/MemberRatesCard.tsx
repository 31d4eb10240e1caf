import { groupBy } from '@salver/core/collections';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  Button,
  Card,
  FormDate,
  FormMoney,
  FormSwitch,
  ReadView,
  Section,
  Sheet,
  Stack,
  Text,
  useSubmit,
} from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';
import { JobTitleField } from './JobTitleField';
import { RateHistory } from './RateHistory';

/** A worker's own rates by job title. Renders nothing unless the viewer is a manager. */
export function MemberRatesCard({ memberId }: { memberId: string }): ReactNode {
  const t = useText();
  const skip = !useCan('manage');
  const read = useRead('GET /members/:memberId/rates', { params: { memberId } }, { skip });
  const jobTitles = useRead('GET /job-titles', {}, { skip }).data?.jobTitles ?? [];
  const [isAdding, setIsAdding] = useState(false);
  if (skip) return null;

  const ratesByTitle = groupBy(read.data?.rates ?? [], (rate) => rate.jobTitleId);
  const addButton = (
    <Button
      label={t('payroll.rates.set')}
      icon="plus"
      variant="tinted"
      compact
      onPress={() => setIsAdding(true)}
    />
  );
  return (
    <Section title={t('payroll.rates.own')} action={addButton}>
      <Card>
        <ReadView read={read}>
          {({ rates }) => rates.length === 0 && <Text tone="muted">{t('payroll.rates.none')}</Text>}
        </ReadView>
        {[...ratesByTitle].map(([jobTitleId, rates]) => (
          <Stack key={jobTitleId} gap={0}>
            <Text variant="title">{jobTitles.find(({ id }) => id === jobTitleId)?.name}</Text>
            <RateHistory rates={rates} owner="member" />
          </Stack>
        ))}
      </Card>
      {isAdding && (
        <MemberRateSheet
          memberId={memberId}
          ratedTitleIds={[...ratesByTitle.keys()]}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}

interface MemberRateSheetProps {
  memberId: string;
  /** The job titles for which the member already has a rate, which can therefore be ended. */
  ratedTitleIds: string[];
  onClose(): void;
}

function MemberRateSheet({ memberId, ratedTitleIds, onClose }: MemberRateSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const form = useForm({
    defaultValues: { jobTitleId: '', hourlyRate: '', fromDate: useToday(), endsRate: false },
  });
  const { control } = form;
  const [jobTitleId, endsRate] = useWatch({ control, name: ['jobTitleId', 'endsRate'] });
  const canEnd = ratedTitleIds.includes(jobTitleId);
  const isEnding = canEnd && endsRate;
  const save = useSubmit(form, async ({ hourlyRate, fromDate }) => {
    await send('POST /members/:memberId/rates', {
      params: { memberId },
      body: { jobTitleId, fromDate, hourlyRate: isEnding ? null : hourlyRate },
    });
    onClose();
  });

  return (
    <Sheet
      title={t('payroll.rates.set')}
      onClose={onClose}
      dirty={save.dirty}
      footer={<Button label={t('common.save')} onPress={save.run} busy={save.busy} />}
    >
      <JobTitleField control={control} name="jobTitleId" required />
      {canEnd && <FormSwitch control={control} name="endsRate" label={t('payroll.rates.end')} />}
      {!isEnding && (
        <FormMoney control={control} name="hourlyRate" label={t('payroll.rates.hourly')} required />
      )}
      <FormDate
        control={control}
        name="fromDate"
        label={t('payroll.rates.start')}
        hint={t('payroll.rates.finalizedHint')}
        required
      />
    </Sheet>
  );
}
