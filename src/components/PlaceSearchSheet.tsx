import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Place } from '@/api/generated';
import { searchPlacesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles } from '@/theme';

import { EmptyState } from './EmptyState';
import { SearchField } from './form';
import { MenuGroup } from './MenuGroup';
import { MenuRow } from './MenuRow';
import { Sheet } from './overlay';
import { QueryContent } from './QueryContent';
import { ScrollContent } from './ScrollContent';
import { SkeletonRows } from './Skeleton';

type PlaceSearchSheetProps = {
  title: string;
  onSelect: (place: Place) => void;
  /** Also called after a selection. */
  onClose: () => void;
  /** Shown while the search field is empty. */
  children?: ReactNode;
};

export function PlaceSearchSheet({ title, onSelect, onClose, children }: PlaceSearchSheetProps) {
  const styles = useStyles();
  const [text, setText] = useState('');

  function selectPlace(place: Place) {
    playSelectionHaptic();
    onSelect(place);
    onClose();
  }

  return (
    <Sheet visible fullHeight title={title} onClose={onClose}>
      <View style={styles.searchField}>
        <SearchField
          autoFocus
          label="Search cities and towns"
          autoCapitalize="words"
          value={text}
          onChange={setText}
        />
      </View>
      <ScrollContent>
        {text.trim() ? (
          <PlaceResults text={text.trim()} onSelect={selectPlace} />
        ) : (
          <>
            {children}
            <EmptyState
              icon="earth-outline"
              title="Type a city or town"
              message="Add the region or country if the name is a common one."
            />
          </>
        )}
      </ScrollContent>
    </Sheet>
  );
}

function PlaceResults({ text, onSelect }: { text: string; onSelect: (place: Place) => void }) {
  const query = useQuery({
    ...searchPlacesOptions({ query: { q: useDebouncedValue(text) } }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    meta: { persist: false },
  });
  if (query.data?.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No town by that name"
        message="Check the spelling, or try a larger town nearby."
      />
    );
  }

  return (
    <QueryContent inline query={query} skeleton={<SkeletonRows count={3} />}>
      {(places) => (
        <MenuGroup>
          {places.map((place) => (
            <MenuRow
              key={place.id}
              icon="location-outline"
              label={place.city}
              description={place.label.replace(`${place.city}, `, '')}
              trailing={null}
              onPress={() => onSelect(place)}
            />
          ))}
        </MenuGroup>
      )}
    </QueryContent>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  searchField: { paddingHorizontal: spacing.gutter },
}));
