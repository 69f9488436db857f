import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { usePagedQuery } from '@/api';
import type { DirectorySummary } from '@/api/generated';
import {
  getDirectorySummaryOptions,
  listMembersInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form';
import { Header } from '@/components/Header';
import { NotificationBell } from '@/components/NotificationBell';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SkeletonRows } from '@/components/Skeleton';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { formatCount } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';

import { type DirectoryFilter, DirectoryFilterChips } from './DirectoryFilterChips';
import { DirectoryRow } from './DirectoryRow';

const SUMMARY_STALE_TIME_MS = 5 * 60 * 1000;

/** The summary is cached for longer than the rows, so `rowCount` can exceed its `memberCount`. */
function describeDirectory({ memberCount, cityCount }: DirectorySummary, rowCount: number) {
  const members = formatCount(Math.max(memberCount, rowCount), 'member');
  return cityCount > 0 ? `${members} in ${formatCount(cityCount, 'city', 'cities')}` : members;
}

export function FellowsScreen() {
  const { navigate } = useStackNavigation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<DirectoryFilter>({});
  const searchTerm = useDebouncedValue(searchText.trim());
  const hasFilter = Boolean(filter.hosting || filter.cohort);

  const isFocused = useIsFocused();
  const { data: summary } = useQuery({
    ...getDirectorySummaryOptions(),
    subscribed: isFocused,
    staleTime: SUMMARY_STALE_TIME_MS,
  });
  const members = usePagedQuery({
    ...listMembersInfiniteOptions({ query: { q: searchTerm || undefined, ...filter } }),
    subscribed: isFocused,
    placeholderData: keepPreviousData,
    meta: { persist: !searchTerm },
  });

  function renderEmptyState() {
    if (hasFilter) {
      return (
        <EmptyState
          icon="funnel-outline"
          title="No fellows match"
          message="Nobody fits all of that at once. Try it without the filters."
          action={{ label: 'Clear filters', onPress: () => setFilter({}) }}
        />
      );
    }
    if (searchTerm) {
      return (
        <EmptyState
          icon="search-outline"
          title={`No fellows match “${searchTerm}”`}
          message="Try the first letters of a name, organization or city."
          action={{ label: 'Show everyone', onPress: () => setSearchText('') }}
        />
      );
    }
    return (
      <EmptyState
        icon="people-outline"
        title="Nobody is listed yet"
        message="Approved members appear here unless they choose not to. You could be the first."
        action={{ label: 'Open Privacy', onPress: () => navigate('Privacy') }}
      />
    );
  }

  return (
    <Screen
      header={
        <Header
          title="Fellows"
          subtitle={summary ? describeDirectory(summary, members.items.length) : 'Your community'}
          trailing={<NotificationBell />}
        />
      }
    >
      <PagedList
        query={members}
        skeleton={<SkeletonRows lineCount={3} />}
        header={
          <>
            <SearchField label="Name, organization or city" value={searchText} onChange={setSearchText} />
            <DirectoryFilterChips cohorts={summary?.cohorts ?? []} value={filter} onChange={setFilter} />
          </>
        }
        renderItem={({ item }) => <DirectoryRow entry={item} />}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}
