import { zListingInput } from '@/api/generated/zod.gen';
import { FormTextField, Stepper, useFormField } from '@/components/form';

import { getBounds } from '../get-bounds';
import type { StepProps } from './listing-values';

export function DetailsStep({ form }: StepProps) {
  const capacity = useFormField(form, 'capacity');
  return (
    <>
      <FormTextField
        form={form}
        name="description"
        label="Description"
        placeholder="The space, who lives there and what’s nearby"
        privacyNote="Every member can read this, so leave out your address."
        multiline
        minLines={5}
      />
      <Stepper
        label="Guests"
        description="How many can stay"
        {...getBounds(zListingInput.shape.capacity.unwrap())}
        {...capacity}
      />
      <FormTextField
        form={form}
        name="rules"
        label="House rules"
        placeholder="Shoes, smoking, pets, quiet hours"
        multiline
      />
    </>
  );
}
