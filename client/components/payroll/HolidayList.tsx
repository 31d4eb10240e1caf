import type { Holiday } from '@salver/core/api/routes/jobTitles';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  Card,
  ChipGroup,
  FormDate,
  FormText,
  ReadView,
  Section,
  Sheet,
  SwitchRow,
  Text,
  joinParts,
  space,
  useAction,
  useSubmit,
  useToast,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';

/** The country's public holidays and the agency's own. Each change is saved at once. */
export function HolidayList(): ReactNode {
  const t = useText();
  const format = useFormat();
  const send = useSend();
  const currentYear = Number(useToday().slice(0, 4));
  const [year, setYear] = useState(currentYear);
  const [isAdding, setIsAdding] = useState(false);
  const read = useRead('GET /holidays', { query: { year } }, { holdPrevious: true });
  const setObserved = useAction(({ date, name }: Holiday, observed: boolean) =>
    send('PUT /holidays', { body: { date, name, observed } }),
  );
  const years = [currentYear - 1, currentYear, currentYear + 1];
  const addButton = (
    <Button
      label={t('common.add')}
      accessibleName={t('payroll.holidays.add')}
      icon="plus"
      variant="tinted"
      compact
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <Section
      title={t('payroll.holidays.title')}
      hint={t('payroll.holidays.hint')}
      action={addButton}
    >
      <ChipGroup
        label={t('history.year')}
        hideLabel
        options={years.map((value) => ({ value, label: String(value) }))}
        value={year}
        onChange={setYear}
      />
      <ReadView read={read}>
        {({ holidays }) => (
          <Card gap={space.xs}>
            {holidays.length === 0 && <Text tone="muted">{t('payroll.holidays.none')}</Text>}
            {holidays.map((holiday) => (
              <SwitchRow
                key={holiday.date}
                label={holiday.name}
                hint={joinParts(
                  format.date(holiday.date, 'weekday'),
                  !holiday.national && t('payroll.holidays.own'),
                )}
                value={holiday.observed}
                onChange={(observed) => setObserved.run(holiday, observed)}
              />
            ))}
          </Card>
        )}
      </ReadView>
      {isAdding && <HolidaySheet onClose={() => setIsAdding(false)} />}
    </Section>
  );
}

function HolidaySheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const form = useForm({ defaultValues: { name: '', date: '' } });
  const save = useSubmit(form, async (values) => {
    await send('PUT /holidays', { body: { ...values, observed: true } });
    toast(t('common.saved'));
    onClose();
  });
  return (
    <Sheet
      title={t('payroll.holidays.add')}
      narrow
      onClose={onClose}
      dirty={save.dirty}
      footer={<Button label={t('common.save')} onPress={save.run} busy={save.busy} />}
    >
      <FormText control={form.control} name="name" label={t('common.name')} required />
      <FormDate control={form.control} name="date" label={t('common.date')} required />
    </Sheet>
  );
}
