import type { Place } from '@salver/core/api/routes/places';
import type { Venue } from '@salver/core/api/routes/venues';
import { distanceM } from '@salver/core/rules/geo';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { PlacePicker } from '@/components/places/PlacePicker';
import { TimeZoneField } from '@/components/places/TimeZoneField';
import {
  Button,
  FormInteger,
  FormText,
  Sheet,
  useAction,
  useConfirm,
  useSubmit,
} from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { ClientField } from './ClientField';
import { SavedVenues } from './SavedVenues';

/** A pin that moves less than this keeps its time zone, which may have been corrected by hand. */
const MAX_PIN_ADJUSTMENT_M = 1000;

interface VenueFormValues {
  position: Pick<Place, 'lat' | 'lng' | 'label' | 'approximate'> | null;
  name: string;
  address: string;
  /** Empty for a venue without a client. */
  clientId: string;
  timeZone: string;
  radiusM: number | null;
}

interface VenueSheetProps {
  /** The venue to edit. Without it, the sheet creates one. */
  venue?: Venue;
  /** The default client of a new venue. */
  clientId?: string;
  /** If set, the sheet also lists the saved venues. Receives the selected or created venue. */
  onSelect?(venue: Venue): void;
  onClose(): void;
}

const toFormValues = (venue: Venue): VenueFormValues => ({
  position: { lat: venue.lat, lng: venue.lng, label: venue.name, approximate: venue.approximate },
  name: venue.name,
  address: venue.address,
  clientId: venue.clientId ?? '',
  timeZone: venue.timeZone,
  radiusM: venue.radiusM,
});

export function VenueSheet({
  venue,
  clientId = '',
  onSelect,
  onClose,
}: VenueSheetProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const send = useSend();
  const confirm = useConfirm();
  const { timeZone, checkInRadiusM } = useMembership().agency;
  const form = useForm<VenueFormValues>({
    defaultValues: venue
      ? toFormValues(venue)
      : { position: null, name: '', address: '', clientId, timeZone, radiusM: null },
  });
  const { control } = form;
  const [position, radiusM] = useWatch({ control, name: ['position', 'radiusM'] });

  const save = useSubmit(form, async ({ position: pin, ...details }) => {
    if (!pin) return false;
    const { lat, lng, approximate } = pin;
    const body = { ...details, clientId: details.clientId || null, lat, lng, approximate };
    const savedVenue = venue
      ? await send('PUT /venues/:venueId', { params: { venueId: venue.id }, body })
      : await send('POST /venues', { body });
    onSelect?.(savedVenue);
    onClose();
  });

  const deleteVenue = useAction(async ({ id, name }: Venue) => {
    const isConfirmed = await confirm({
      title: t('events.venue.deleteTitle', { name }),
      message: t('events.venue.deleteMessage'),
      action: t('common.delete'),
      danger: true,
    });
    if (!isConfirmed) return;
    await send('DELETE /venues/:venueId', { params: { venueId: id } });
    onClose();
  });

  function setPlace(place: Place, source: 'search' | 'pin'): void {
    form.setValue('position', place, { shouldDirty: true });
    const isAdjustment = position !== null && distanceM(position, place) < MAX_PIN_ADJUSTMENT_M;
    if (!isAdjustment) form.setValue('timeZone', place.timeZone);
    if (source === 'search' || !form.getValues('address')) form.setValue('address', place.label);
  }

  function selectSavedVenue(savedVenue: Venue): void {
    onSelect?.(savedVenue);
    onClose();
  }

  const editorTitle = t(venue ? 'events.venue.edit' : 'events.venue.new');
  return (
    <Sheet
      title={onSelect ? t('common.venue') : editorTitle}
      onClose={onClose}
      dirty={save.dirty}
      footer={
        position && <Button label={t('events.venue.save')} onPress={save.run} busy={save.busy} />
      }
    >
      {position && (
        <FormText control={control} name="name" label={t('events.venue.name')} required />
      )}
      <PlacePicker
        purpose="venue"
        value={position}
        onChange={setPlace}
        radiusM={radiusM ?? checkInRadiusM}
        onSelectVenue={onSelect && selectSavedVenue}
      >
        {onSelect && <SavedVenues clientId={clientId} onSelect={selectSavedVenue} />}
      </PlacePicker>
      {position && (
        <>
          <FormText control={control} name="address" label={t('events.venue.address')} />
          <ClientField control={control} name="clientId" />
          <FormInteger
            control={control}
            name="radiusM"
            label={t('events.venue.radius')}
            hint={t('events.venue.radiusHint', { distance: format.distance(checkInRadiusM) })}
            icon="target"
            suffix="m"
          />
          <TimeZoneField control={control} name="timeZone" label={t('events.venue.timeZone')} />
        </>
      )}
      {venue && (
        <Button
          label={t('events.venue.delete')}
          icon="trash-2"
          variant="text"
          tone="red"
          onPress={() => deleteVenue.run(venue)}
          busy={deleteVenue.busy}
        />
      )}
    </Sheet>
  );
}
