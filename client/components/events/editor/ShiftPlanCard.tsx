import { MOST_PEOPLE_ON_A_SHIFT, type ShiftPlan } from '@salver/core/rules/shiftPlan';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSpokenLanguages } from '@/components/people/useSpokenLanguages';
import { useRateText } from '@/components/payroll/useRateText';
import { Card, IconButton, InfoLine, Row, space, Stepper, Text } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { ScheduleLines } from '../ScheduleLines';

interface ShiftPlanCardProps {
  plan: ShiftPlan;
  onChange(plan: ShiftPlan): void;
  onEdit(): void;
  onRemove(): void;
}

export function ShiftPlanCard({ plan, onChange, onEdit, onRemove }: ShiftPlanCardProps): ReactNode {
  const t = useText();
  const formatRate = useRateText();
  const jobTitles = useRead('GET /job-titles').data?.jobTitles;
  const jobTitle = jobTitles?.find(({ id }) => id === plan.jobTitleId)?.name ?? '';
  const languageNames = useSpokenLanguages()
    .options.filter(({ value }) => plan.requiredLanguages.includes(value))
    .map(({ label }) => label);
  const requirements = [...plan.requiredSkills, ...plan.optionalSkills, ...languageNames];
  return (
    <Card stripe="blue" label={jobTitle} gap={space.xs}>
      <Row gap={0} style={styles.titleRow}>
        <Text variant="title" grow>
          {jobTitle}
        </Text>
        <IconButton
          icon="edit-2"
          variant="plain"
          label={t('events.editor.editPlan', { jobTitle })}
          onPress={onEdit}
        />
        <IconButton
          icon="trash-2"
          variant="plain"
          tone="red"
          label={t('events.editor.removePlan', { jobTitle })}
          onPress={onRemove}
        />
      </Row>
      <ScheduleLines schedule={plan} />
      {requirements.length > 0 && <InfoLine icon="award">{requirements.join(', ')}</InfoLine>}
      {plan.unpaidBreakMin > 0 && (
        <InfoLine icon="coffee">
          {t('events.shift.unpaidBreak')}: {plan.unpaidBreakMin} {t('events.shift.minutes')}
        </InfoLine>
      )}
      {plan.hourlyRate !== null && (
        <InfoLine icon="credit-card">{formatRate(plan.hourlyRate)}</InfoLine>
      )}
      {plan.pattern !== 'custom' && (
        <Row justify="space-between">
          <Text variant="label" grow>
            {t('events.shift.headcount')}
          </Text>
          <Stepper
            label={t('events.shift.headcount')}
            hideLabel
            value={plan.headcount}
            onChange={(headcount) => onChange({ ...plan, headcount })}
            min={1}
            max={MOST_PEOPLE_ON_A_SHIFT}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { marginTop: -space.md, marginBottom: -space.xs, marginRight: -space.md },
});
