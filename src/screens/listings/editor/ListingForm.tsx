import type { OwnListing } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { FormLayout } from '@/components/form';
import { Header } from '@/components/Header';
import { useAnnouncement } from '@/hooks/use-announcement';

import { DatesStep } from './DatesStep';
import { DetailsStep } from './DetailsStep';
import { EditorFooter } from './EditorFooter';
import { LocationStep } from './LocationStep';
import { PhotosStep } from './PhotosStep';
import { type StepName, stepNames, steps } from './steps';
import { useListingEditor } from './use-listing-editor';

export function ListingForm({ listing, initialStep }: { listing?: OwnListing; initialStep?: StepName }) {
  const editor = useListingEditor(listing, initialStep);
  const { form, step, stepIndex, isDraft } = editor;
  const stepDescription = `Step ${stepIndex + 1} of ${stepNames.length} · ${steps[step].title}`;
  useAnnouncement(isDraft ? stepDescription : undefined);

  const header = isDraft ? (
    <Header
      back={stepIndex === 0 ? 'close' : true}
      title={listing ? 'Finish listing' : 'New listing'}
      subtitle={stepDescription}
    />
  ) : (
    <Header back="close" title="Edit listing" subtitle={listing?.title} />
  );

  return (
    <FormLayout header={header} footer={<EditorFooter editor={editor} />} scrollKey={step}>
      {!isDraft && (
        <ChipRow bleed>
          {stepNames.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={steps[name].tabLabel}
              selected={name === step}
              onPress={() => editor.setStep(name)}
            />
          ))}
        </ChipRow>
      )}
      {step === 'photos' && <PhotosStep form={form} photos={editor.photos} photoError={editor.photoError} />}
      {step === 'details' && <DetailsStep form={form} />}
      {step === 'location' && <LocationStep form={form} isDraft={isDraft} />}
      {step === 'dates' && <DatesStep form={form} />}
    </FormLayout>
  );
}
