import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { formatCount, formatDateRange } from '@/lib/format';
import { useExploreFilters, type ExploreFilters } from '@/stores/explore';
import { createStyles } from '@/theme';

import { DatesSheet } from './DatesSheet';
import { DestinationSheet } from './DestinationSheet';
import { GuestsSheet } from './GuestsSheet';

export type FilterName = keyof ExploreFilters;

const sheetsByFilter = { place: DestinationSheet, dates: DatesSheet, guests: GuestsSheet };

type FilterBarProps = {
  openFilter: FilterName | undefined;
  onOpenFilterChange: (name: FilterName | undefined) => void;
};

export function FilterBar({ openFilter, onOpenFilterChange }: FilterBarProps) {
  const styles = useStyles();
  const { place, dates, guests } = useExploreFilters();
  const OpenSheet = openFilter && sheetsByFilter[openFilter];
  return (
    <>
      <ChipRow role="group" aria-label="Filters" style={styles.chips}>
        <Chip
          icon="search"
          label={place?.city ?? 'Anywhere'}
          selected={Boolean(place)}
          onPress={() => onOpenFilterChange('place')}
        />
        <Chip
          icon="calendar-outline"
          label={dates ? formatDateRange(dates.checkIn, dates.checkOut) : 'Any dates'}
          selected={Boolean(dates)}
          onPress={() => onOpenFilterChange('dates')}
        />
        <Chip
          icon="people-outline"
          label={formatCount(guests, 'guest')}
          selected={guests > 1}
          onPress={() => onOpenFilterChange('guests')}
        />
      </ChipRow>
      {OpenSheet && <OpenSheet onClose={() => onOpenFilterChange(undefined)} />}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ chips: { paddingBottom: spacing.xs } }));
