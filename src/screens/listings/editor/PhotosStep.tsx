import type { PlaceType } from '@/api/generated';
import { FormTextField, type Option, OptionCards, useFormField } from '@/components/form';
import { PhotoField } from '@/components/photo/PhotoField';
import type { PhotoList } from '@/hooks/use-photo-list';
import { placeTypes } from '@/lib/place-types';

import type { StepProps } from './listing-values';

const placeTypeOptions: Option<PlaceType>[] = [
  { ...placeTypes.room, value: 'room', description: 'Guests have a room of their own' },
  { ...placeTypes.entire_home, value: 'entire_home', description: 'Guests have the whole place' },
  { ...placeTypes.couch, value: 'couch', description: 'A sofa in a shared space' },
];

export function PhotosStep({
  form,
  photos,
  photoError,
}: StepProps & { photos: PhotoList; photoError?: string }) {
  const placeType = useFormField(form, 'placeType');
  return (
    <>
      <PhotoField
        hasCover
        photos={photos}
        error={photoError}
        privacyNote="We remove location data from every photo."
      />
      <FormTextField
        form={form}
        name="title"
        label="Title"
        placeholder="Sunny garden room"
        returnKeyType="done"
      />
      <OptionCards label="Type of place" options={placeTypeOptions} {...placeType} />
    </>
  );
}
