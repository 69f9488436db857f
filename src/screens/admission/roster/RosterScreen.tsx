import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { usePagedQuery } from '@/api';
import type { RosterTotals } from '@/api/generated';
import { listRosterEntriesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SkeletonRows } from '@/components/Skeleton';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { formatCount, joinDetails } from '@/lib/format';
import type { ScreenProps } from '@/navigation/stack';

import { RosterEntryCard } from './RosterEntryCard';

function useRosterEntries(searchTerm: string) {
  return usePagedQuery({
    ...listRosterEntriesInfiniteOptions({ query: { q: searchTerm || undefined } }),
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

function formatTotals(totals: RosterTotals | undefined) {
  if (!totals?.entryCount) return 'Who belongs to your community';
  return joinDetails(
    formatCount(totals.entryCount, 'person', 'people'),
    formatCount(totals.claimedCount, 'has joined', 'have joined'),
  );
}

export function RosterScreen({ navigation }: ScreenProps<'Roster'>) {
  const [searchText, setSearchText] = useState('');
  const searchTerm = useDebouncedValue(searchText.trim());
  const entries = useRosterEntries(searchTerm);
  const totals = useRosterEntries('').data?.pages[0]?.totals;
  const openImport = () => navigation.navigate('RosterImport');

  const importButton = <IconButton icon="add" label="Import a file" variant="primary" onPress={openImport} />;
  const searchField = (
    <SearchField label="Name, email or cohort" value={searchText} onChange={setSearchText} />
  );
  return (
    <Screen header={<Header back title="Roster" subtitle={formatTotals(totals)} trailing={importButton} />}>
      <PagedList
        query={entries}
        skeleton={<SkeletonRows lineCount={3} />}
        header={totals?.entryCount === 0 && !searchText ? null : searchField}
        renderItem={({ item }) => <RosterEntryCard key={item.id} entry={item} />}
        empty={
          searchTerm ? (
            <EmptyState
              icon="search-outline"
              title={`Nobody matches “${searchTerm}”`}
              message="Check the spelling, or try part of a name or an email address."
              action={{ label: 'Show everyone', onPress: () => setSearchText('') }}
            />
          ) : (
            <EmptyState
              icon="shield-checkmark-outline"
              title="Know who’s applying"
              message="Import your community’s list. Applicants on it are marked as verified, and you can approve them all at once."
              action={{ label: 'Import a roster', onPress: openImport }}
            />
          )
        }
      />
    </Screen>
  );
}
