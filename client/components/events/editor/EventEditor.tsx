import type { FullEvent } from '@salver/core/api/routes/events';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  Banner,
  Button,
  Card,
  FormSwitch,
  FormText,
  Screen,
  Section,
  space,
  useConfirm,
  useSubmit,
} from '@/components/ui';
import { useText } from '@/hooks/useText';
import { ClientField } from '../ClientField';
import { EventDateFields } from './EventDateFields';
import { ShiftPlanList } from './ShiftPlanList';
import { canMoveShifts, type EventFormValues } from './values';
import { VenueField } from './VenueField';

interface EventEditorProps {
  /** The saved event, when editing one. */
  event?: FullEvent;
  defaultValues: EventFormValues;
  onSave(values: EventFormValues, options: { draft: boolean }): Promise<void>;
}

const toFieldName = (path: string): string => (path === 'venueId' ? 'venue' : path);

export function EventEditor({ event, defaultValues, onSave }: EventEditorProps): ReactNode {
  const t = useText();
  const confirm = useConfirm();
  const form = useForm<EventFormValues>({ defaultValues });
  const { control } = form;
  const [startDate, venue] = useWatch({ control, name: ['startDate', 'venue'] });

  async function saveAndPublish(values: EventFormValues): Promise<boolean> {
    if (!event && values.shifts.length === 0) {
      const isConfirmed = await confirm({
        title: t('events.editor.noShiftsTitle'),
        message: t('events.editor.noShiftsMessage'),
        action: t('common.save'),
      });
      if (!isConfirmed) return false;
    }
    await onSave(values, { draft: false });
    return true;
  }
  const save = useSubmit(form, saveAndPublish, toFieldName);
  const saveDraft = useSubmit(form, (values) => onSave(values, { draft: true }), toFieldName);

  const buttons = (
    <>
      {(!event || event.status === 'draft') && (
        <Button
          label={t('events.saveDraft')}
          variant="secondary"
          onPress={saveDraft.run}
          busy={saveDraft.busy}
          disabled={save.busy}
        />
      )}
      <Button
        label={t(event?.status === 'draft' ? 'events.publish' : 'common.save')}
        onPress={save.run}
        busy={save.busy}
        disabled={saveDraft.busy}
      />
    </>
  );
  return (
    <Screen width="form" dirty={save.dirty && saveDraft.dirty} footer={buttons}>
      <Section title={t('events.editor.details')}>
        <Card gap={space.lg}>
          <FormText
            control={control}
            name="name"
            label={t('events.editor.name')}
            icon="star"
            autoFocus={!event}
            required
          />
          <ClientField control={control} name="clientId" />
          <VenueField form={form} />
          {event && event.accepted > 0 && venue?.id !== event.venue.id && (
            <Banner message={t('events.editor.venueChanged')} />
          )}
          <EventDateFields form={form} />
          {event && canMoveShifts(event) && startDate !== event.startDate && (
            <FormSwitch
              control={control}
              name="moveShifts"
              label={t('events.editor.moveShifts')}
              hint={t('events.editor.moveShiftsHint')}
            />
          )}
        </Card>
      </Section>
      <ShiftPlanList form={form} savedShiftCount={event?.shifts ?? 0} />
      <Section title={t('events.briefing.title')} hint={t('events.briefing.hint')}>
        <Card gap={space.lg}>
          <FormText
            control={control}
            name="dressCode"
            label={t('events.briefing.dressCode')}
            icon="user"
          />
          <FormText
            control={control}
            name="meetingPoint"
            label={t('events.briefing.meetingPoint')}
            icon="flag"
          />
          <FormText
            control={control}
            name="contact"
            label={t('events.briefing.contact')}
            icon="phone"
          />
          <FormText control={control} name="notes" label={t('events.briefing.notes')} multiline />
        </Card>
      </Section>
    </Screen>
  );
}
