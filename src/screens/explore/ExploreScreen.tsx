import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Header } from '@/components/Header';
import { Logo } from '@/components/Logo';
import { NotificationBell } from '@/components/NotificationBell';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Wordmark } from '@/components/Wordmark';

import { ExploreList } from './ExploreList';
import { FilterBar, type FilterName } from './filters/FilterBar';
import { ExploreMap } from './map/ExploreMap';
import { usePrefetchMapCamera } from './map/use-map-camera';

/** On a narrower screen, the logo would truncate the wordmark. */
const MIN_WIDTH_WITH_LOGO = 375;

const viewOptions = [
  { value: 'list', label: 'List', icon: 'list' },
  { value: 'map', label: 'Map', icon: 'map-outline' },
] as const;

export function ExploreScreen() {
  const [view, setView] = useState<'list' | 'map'>('list');
  const [openFilter, setOpenFilter] = useState<FilterName>();
  const { width } = useWindowDimensions();
  usePrefetchMapCamera();

  return (
    <Screen
      header={
        <>
          <Header
            showRule={false}
            leading={width >= MIN_WIDTH_WITH_LOGO && <Logo />}
            trailing={
              <>
                <SegmentedControl label="View" options={viewOptions} value={view} onChange={setView} />
                <NotificationBell />
              </>
            }
          >
            <Wordmark />
          </Header>
          <FilterBar openFilter={openFilter} onOpenFilterChange={setOpenFilter} />
        </>
      }
    >
      {view === 'list' ? <ExploreList onOpenFilter={setOpenFilter} /> : <ExploreMap />}
    </Screen>
  );
}
