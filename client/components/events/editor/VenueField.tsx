import type { Venue } from '@salver/core/api/routes/venues';
import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { joinParts, PickerField, useFormField } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { VenueSheet } from '../VenueSheet';
import type { EventFormValues } from './values';

/** Selects or creates the venue. If the event has no client yet, it takes the venue's. */
export function VenueField({ form }: { form: UseFormReturn<EventFormValues> }): ReactNode {
  const t = useText();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const field = useFormField<Venue | null, EventFormValues>({
    control: form.control,
    name: 'venue',
    required: true,
  });
  const { value: venue, error, focusRef } = field;

  function selectVenue(selectedVenue: Venue): void {
    field.onChange(selectedVenue);
    if (selectedVenue.clientId && !form.getValues('clientId')) {
      form.setValue('clientId', selectedVenue.clientId);
    }
  }

  return (
    <PickerField
      label={t('common.venue')}
      icon="map-pin"
      text={venue?.name ?? ''}
      placeholder={t('events.venue.choose')}
      hint={joinParts(venue?.address, venue?.approximate && t('calendar.approximate'))}
      error={error}
      focusRef={focusRef}
      onPress={() => setSheetOpen(true)}
    >
      {isSheetOpen && (
        <VenueSheet
          clientId={form.getValues('clientId')}
          onSelect={selectVenue}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </PickerField>
  );
}
