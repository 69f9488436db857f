import { useFormState } from 'react-hook-form';

import type { Place } from '@/api/generated';
import { Field, FormTextField, TimeField, useFormField } from '@/components/form';
import { PinMap } from '@/components/map/PinMap';
import { Notice } from '@/components/Notice';
import { PlacePicker } from '@/components/PlacePicker';
import { useAdapters } from '@/platform';
import { useViewer } from '@/stores/session';

import type { StepProps } from './listing-values';

const HIDDEN_CITY_NOTE =
  'Your profile hides your city, but members will see this listing’s town beside your name.';

export function LocationStep({ form, isDraft }: StepProps & { isDraft: boolean }) {
  const viewer = useViewer();
  const { value: location, onChange: setLocation, error } = useFormField(form, 'location');
  const checkInTime = useFormField(form, 'checkInTime');
  const { dirtyFields } = useFormState({ control: form.control });
  const { map } = useAdapters();
  const isPinUnmoved = location && location.lat === location.place.lat && location.lng === location.place.lng;

  function selectPlace(place: Place) {
    if (place.id !== location?.place.id) setLocation({ place, lat: place.lat, lng: place.lng });
  }

  return (
    <>
      {!viewer.showLocation && <Notice tone="warning" icon="eye" message={HIDDEN_CITY_NOTE} />}
      <PlacePicker label="City or town" value={location?.place} onChange={selectPlace} error={error} />
      {location && (
        <Field
          label="Pin your home"
          hint="Tap the map, or hold the pin and drag it to your door."
          privacyNote="Members see only an area about 1 km across, never the pin."
        >
          <PinMap point={location} onChange={(point) => setLocation({ ...location, ...point })} />
        </Field>
      )}
      {isPinUnmoved && map.isAvailable && (
        <Notice
          tone="warning"
          icon="pin"
          message="The pin is still on the town centre. Move it, so that directions lead to your door."
        />
      )}
      <FormTextField
        form={form}
        name="address"
        label="Street address"
        placeholder="Street, number, floor"
        privacyNote="Only guests you accept see it, and only until their stay ends."
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      {!isDraft && (dirtyFields.address || dirtyFields.location) && (
        <Notice
          icon="notifications"
          message="When you save, guests you’ve accepted are told of the new address."
        />
      )}
      <TimeField
        label="Check-in time"
        hint="Optional"
        {...checkInTime}
        onClear={() => checkInTime.onChange('')}
      />
      <FormTextField
        form={form}
        name="arrivalInstructions"
        label="Arrival instructions"
        hint="Optional"
        placeholder="Which bell to ring, where the key is, the Wi-Fi"
        privacyNote="As private as your address."
        multiline
        minLines={3}
      />
    </>
  );
}
