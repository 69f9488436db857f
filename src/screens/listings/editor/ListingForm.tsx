import type { OwnListing } from '@/api/generated';
import { FormLayout } from '@/components/form';
import { Header } from '@/components/Header';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useAnnouncement } from '@/hooks/use-announcement';

import { DatesStep } from './DatesStep';
import { DetailsStep } from './DetailsStep';
import { EditorFooter } from './EditorFooter';
import { LocationStep } from './LocationStep';
import { PhotosStep } from './PhotosStep';
import { type StepName, stepNames, steps } from './steps';
import { useListingEditor } from './use-listing-editor';

const stepOptions = stepNames.map((name) => ({ value: name, label: steps[name].tabLabel }));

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
        <SegmentedControl label="Section" options={stepOptions} value={step} onChange={editor.setStep} />
      )}
      {step === 'photos' && <PhotosStep form={form} photos={editor.photos} photoError={editor.photoError} />}
      {step === 'details' && <DetailsStep form={form} />}
      {step === 'location' && <LocationStep form={form} isDraft={isDraft} />}
      {step === 'dates' && <DatesStep form={form} bookedNights={listing?.bookedNights} />}
    </FormLayout>
  );
}
