import { useState } from 'react';

import type { Place } from '@/api/generated';

import { SelectField, type FieldProps } from './form';
import { PlaceSearchSheet } from './PlaceSearchSheet';

type PlacePickerProps = FieldProps & {
  value?: Place;
  onChange: (place: Place) => void;
  /** Adds a button that clears an optional value. */
  onClear?: () => void;
};

/** A form field that selects a gazetteer entry. */
export function PlacePicker({ value, onChange, ...fieldProps }: PlacePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        icon="location-outline"
        valueText={value?.label}
        placeholder="Choose a city or town"
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <PlaceSearchSheet title={fieldProps.label} onSelect={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
