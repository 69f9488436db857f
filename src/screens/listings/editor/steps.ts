import type { ListingValues } from './listing-values';

export type FieldName = keyof ListingValues;

export const stepNames = ['photos', 'details', 'location', 'dates'] as const;

export type StepName = (typeof stepNames)[number];

export const steps: Record<StepName, { title: string; tabLabel: string; fields: FieldName[] }> = {
  photos: { title: 'Photos and details', tabLabel: 'Basics', fields: ['photoKeys', 'title', 'placeType'] },
  details: { title: 'About your place', tabLabel: 'About', fields: ['description', 'capacity', 'rules'] },
  location: {
    title: 'Location and arrival',
    tabLabel: 'Location',
    fields: ['location', 'address', 'checkInTime', 'arrivalInstructions'],
  },
  dates: { title: 'Open nights', tabLabel: 'Dates', fields: ['availability'] },
};

export const allFields = stepNames.flatMap((name) => steps[name].fields);

export function findFirstStep(fields: string[]) {
  return stepNames.find((name) => steps[name].fields.some((field) => fields.includes(field)));
}

/** Returns a message for each field that publishing needs and `values` lacks. */
export function describeMissingFields(values: ListingValues, photoCount: number) {
  const messages: Partial<Record<FieldName, string>> = {};
  if (photoCount === 0) messages.photoKeys = 'Add at least one photo.';
  if (!values.description?.trim()) messages.description = 'Tell guests a little about the place.';
  if (!values.rules?.trim()) messages.rules = 'Add your house rules, even if there’s only one.';
  if (!values.location) messages.location = 'Choose your city or town.';
  if (!values.address?.trim()) messages.address = 'Add the address, so your guests can find you.';
  if (!values.availability.some((range) => range.kind === 'open')) {
    messages.availability = 'Open at least one night, so members can ask to stay.';
  }
  return messages;
}
