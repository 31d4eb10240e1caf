import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, Row, Select, Stack, useFormField, type FormFieldProps } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { JobTitleSheet } from './JobTitleSheet';
import { useRateText } from './useRateText';

/** A form select whose value is a job title id. A manager can also create a title from it. */
export function JobTitleField<Values extends FieldValues>({
  label,
  ...field
}: FormFieldProps<Values> & { label?: string }): ReactNode {
  const t = useText();
  const formatRate = useRateText();
  const canCreate = useCan('manage');
  const [isCreating, setIsCreating] = useState(false);
  const { value, onChange, error } = useFormField<string | null, Values>(field);
  const jobTitles = useRead('GET /job-titles').data?.jobTitles;
  const options = (jobTitles ?? [])
    .filter(({ id, archived }) => !archived || id === value)
    .map(({ id, name, pay }) => ({
      value: id,
      label: name,
      hint: pay ? formatRate(pay.hourlyRate) : undefined,
    }));
  const needsManager = !canCreate && jobTitles !== undefined && options.length === 0;

  return (
    <Stack gap={0}>
      <Select
        label={label ?? t('common.jobTitle')}
        icon="briefcase"
        hint={needsManager ? t('payroll.jobTitles.askManager') : undefined}
        {...{ options, value, onChange, error }}
      />
      {canCreate && (
        <Row>
          <Button
            label={t('payroll.jobTitles.new')}
            icon="plus"
            variant="text"
            compact
            onPress={() => setIsCreating(true)}
          />
        </Row>
      )}
      {isCreating && <JobTitleSheet onCreated={onChange} onClose={() => setIsCreating(false)} />}
    </Stack>
  );
}
