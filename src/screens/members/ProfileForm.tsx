import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { type ProfileInput, updateProfile, type Viewer } from '@/api/generated';
import { zProfileInput } from '@/api/generated/zod.gen';
import { FormScreen, FormTextField, useZodForm } from '@/components/form';
import { PlacePicker } from '@/components/PlacePicker';
import { usePhotoUpload } from '@/hooks/use-photo-upload';
import { useViewer } from '@/stores/session';

import { applyViewerUpdate } from './apply-viewer-update';
import { AvatarField } from './AvatarField';
import { PrivacySwitches } from './PrivacySwitches';

const HIDDEN_FIELD_NOTE = 'Only you can see this.';

const fieldMessages = {
  linkedinUrl: 'Use the link to your LinkedIn profile, like linkedin.com/in/your-name.',
};

function buildDefaultValues(viewer: Viewer): ProfileInput {
  const { name, bio, organization, showLocation, showOrganization, directoryVisible } = viewer;
  return {
    name,
    bio,
    organization,
    linkedinUrl: viewer.linkedinUrl ?? '',
    showLocation,
    showOrganization,
    directoryVisible,
  };
}

type ProfileFormProps = {
  header: ReactNode;
  submitLabel: string;
  onSaved?: () => void;
  /** Rendered below the fields. */
  children?: ReactNode;
};

export function ProfileForm({ header, submitLabel, onSaved, children }: ProfileFormProps) {
  const viewer = useViewer();
  const form = useZodForm(zProfileInput, buildDefaultValues(viewer), fieldMessages);
  const { isDirty } = useFormState({ control: form.control });
  const [showLocation, showOrganization, directoryVisible] = useWatch({
    control: form.control,
    name: ['showLocation', 'showOrganization', 'directoryVisible'],
  });
  const photo = usePhotoUpload(viewer.photoKey);
  const [place, setPlace] = useState(viewer.place);

  async function saveProfile(values: ProfileInput) {
    const { data } = await updateProfile({ body: { ...values, photoKey: photo.key, placeId: place?.id } });
    applyViewerUpdate(data);
    onSaved?.();
  }

  return (
    <FormScreen
      form={form}
      header={header}
      submitLabel={submitLabel}
      onSubmit={saveProfile}
      disabledReason={photo.unfinishedReason}
      hasUnsavedChanges={isDirty || photo.hasChanges || place?.id !== viewer.place?.id}
    >
      <AvatarField member={viewer} photo={photo} />
      <FormTextField
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        nextField="organization"
      />
      <FormTextField
        form={form}
        name="organization"
        label="Organization"
        placeholder="Where you work or study"
        autoCapitalize="words"
        autoComplete="organization"
        privacyNote={showOrganization ? undefined : HIDDEN_FIELD_NOTE}
      />
      <PlacePicker
        label="City"
        value={place}
        onChange={setPlace}
        onClear={() => setPlace(undefined)}
        privacyNote={showLocation ? undefined : HIDDEN_FIELD_NOTE}
      />
      <FormTextField
        multiline
        form={form}
        name="bio"
        label="Bio"
        placeholder="What you work on, and what you enjoy when you’re not working"
      />
      <FormTextField
        form={form}
        name="linkedinUrl"
        label="LinkedIn"
        placeholder="linkedin.com/in/your-name"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="url"
        autoCorrect={false}
      />
      <PrivacySwitches
        title="Privacy"
        settings={{ showLocation, showOrganization, directoryVisible }}
        onChange={(name, value) => form.setValue(name, value, { shouldDirty: true })}
      />
      {children}
    </FormScreen>
  );
}
