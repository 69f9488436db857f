import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { PlaceSearchSheet } from '@/components/PlaceSearchSheet';
import { updateExploreFilters } from '@/stores/explore';

export function DestinationSheet({ onClose }: { onClose: () => void }) {
  function clearPlace() {
    updateExploreFilters({ place: undefined });
    onClose();
  }

  return (
    <PlaceSearchSheet
      title="Where to?"
      onSelect={(place) => updateExploreFilters({ place })}
      onClose={onClose}
    >
      <MenuGroup>
        <MenuRow
          icon="compass-outline"
          label="Anywhere"
          description="Every home in the community"
          trailing={null}
          onPress={clearPlace}
        />
      </MenuGroup>
    </PlaceSearchSheet>
  );
}
