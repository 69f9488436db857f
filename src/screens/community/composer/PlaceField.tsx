import { useFormField } from '@/components/form';
import { PlacePicker } from '@/components/PlacePicker';
import { useViewer } from '@/stores/session';

import type { PostForm } from './post-form';

const HIDDEN_CITY_NOTE =
  'Your profile hides your city, but anyone who sees this post sees the city you choose here.';

export function PlaceField({ form, label }: { form: PostForm; label: string }) {
  const { showLocation } = useViewer();
  return (
    <PlacePicker
      label={label}
      privacyNote={showLocation ? undefined : HIDDEN_CITY_NOTE}
      {...useFormField(form, 'place')}
    />
  );
}
