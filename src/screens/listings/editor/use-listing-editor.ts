import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { type FieldErrors, useFormState } from 'react-hook-form';

import { getErrorMessage } from '@/api';
import type { OwnListing } from '@/api/generated';
import { useZodForm } from '@/components/form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { usePhotoList } from '@/hooks/use-photo-list';
import { playErrorHaptic } from '@/lib/haptics';
import { useStackNavigation } from '@/navigation/stack';

import { buildDefaultValues, buildListingInput, type ListingValues, zListingValues } from './listing-values';
import {
  allFields,
  describeMissingFields,
  type FieldName,
  findFirstStep,
  type StepName,
  stepNames,
  steps,
} from './steps';
import { useSaveListing } from './use-save-listing';

const MAX_PHOTO_COUNT = 10;

export type ListingEditor = ReturnType<typeof useListingEditor>;

/** A draft goes through the steps in order. Any other listing opens them freely and saves from each. */
export function useListingEditor(listing: OwnListing | undefined, initialStep: StepName | undefined) {
  const navigation = useStackNavigation();
  const form = useZodForm(zListingValues, buildDefaultValues(listing));
  const { isDirty, errors } = useFormState({ control: form.control });
  const photos = usePhotoList(listing?.photoKeys ?? [], MAX_PHOTO_COUNT);
  const save = useSaveListing(listing?.id);
  // A deep link may name an unknown step.
  const [step, setStep] = useState(stepNames.find((name) => name === initialStep) ?? 'photos');

  const [isDraft] = useState(!listing || listing.status === 'draft');
  const stepIndex = stepNames.indexOf(step);
  const previousStep = isDraft ? stepNames[stepIndex - 1] : undefined;
  const nextStep = stepNames[stepIndex + 1];
  const isSaved = save.isSuccess;

  // The back button, the iOS swipe and Android's back all return to the previous step first.
  usePreventRemove(Boolean(previousStep) && !isSaved, () => setStep(previousStep ?? step));
  useDiscardGuard((isDirty || photos.hasChanges) && !previousStep && !isSaved);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  /** Returns a handler that calls `onValid`, or else shows every error and opens the first step with one. */
  function createSubmitHandler(requiredFields: FieldName[], onValid: (values: ListingValues) => void) {
    return () => {
      const messages = describeMissingFields(form.getValues(), photos.items.length);
      const missingFields = requiredFields.filter((field) => messages[field]);

      function showErrors(schemaErrors: FieldErrors<ListingValues>) {
        for (const field of missingFields) form.setError(field, { message: messages[field] });
        setStep(findFirstStep([...Object.keys(schemaErrors), ...missingFields]) ?? step);
        playErrorHaptic();
      }

      return form.handleSubmit(
        (values) => (missingFields.length > 0 ? showErrors({}) : onValid(values)),
        showErrors,
      )();
    };
  }

  function saveValues(values: ListingValues, publish = false) {
    save.mutate({ ...buildListingInput(values), photoKeys: photos.keys, publish });
  }

  // The photos are outside the form, which therefore does not clear their error.
  const photoError = photos.items.length === 0 ? errors.photoKeys?.message : undefined;
  const hasFieldErrors = steps[step].fields.some((field) =>
    field === 'photoKeys' ? photoError : errors[field],
  );
  const requestErrorMessage = save.error ? getErrorMessage(save.error) : undefined;

  return {
    form,
    photos,
    photoError,
    errorMessage: hasFieldErrors ? 'Check the highlighted fields.' : requestErrorMessage,
    isDraft,
    isSaving: save.isPending,
    isPublishing: save.isPending && save.variables.publish === true,
    step,
    stepIndex,
    setStep,
    openNextStep: nextStep && createSubmitHandler(steps[step].fields, () => setStep(nextStep)),
    saveDraft: createSubmitHandler([], saveValues),
    publishDraft: createSubmitHandler(allFields, (values) => saveValues(values, true)),
    // A listing whose open nights have all passed can still be edited.
    saveChanges: createSubmitHandler(
      allFields.filter((field) => field !== 'availability'),
      saveValues,
    ),
  };
}
