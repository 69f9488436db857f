import type { Viewer } from '@/api/generated';
import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { useStackNavigation } from '@/navigation/stack';
import { useViewer } from '@/stores/session';

function describeMissingFields({ photoKey, place }: Viewer) {
  return [!photoKey && 'a photo', !place && 'your city'].filter(Boolean).join(' and ');
}

function describeHiddenFields({ organization, place, showLocation, showOrganization }: Viewer) {
  return [place && !showLocation && 'city', organization && !showOrganization && 'organization']
    .filter(Boolean)
    .join(' and ');
}

/** Tells the viewer what their profile lacks, and which parts of it nobody else sees. */
export function OwnProfileHints() {
  const viewer = useViewer();
  const { navigate } = useStackNavigation();
  const missingFields = describeMissingFields(viewer);
  const hiddenFields = describeHiddenFields(viewer);
  if (!missingFields && !hiddenFields) return null;

  return (
    <MenuGroup>
      {missingFields ? (
        <MenuRow
          icon={viewer.photoKey ? 'location-outline' : 'camera-outline'}
          label={`Add ${missingFields}`}
          description={
            viewer.photoKey
              ? 'Fellows passing through can then say hello.'
              : 'Fellows like to know who they’ll meet at the door.'
          }
          onPress={() => navigate('ProfileEdit')}
        />
      ) : null}
      {hiddenFields ? (
        <MenuRow
          icon="eye-off-outline"
          label={`Only you see your ${hiddenFields}`}
          onPress={() => navigate('Privacy')}
        />
      ) : null}
    </MenuGroup>
  );
}
