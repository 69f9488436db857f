import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { usePagedQuery } from '@/api';
import { listManagedMembersInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form';
import { PagedList } from '@/components/PagedList';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

import { ManagedMemberCard } from './ManagedMemberCard';

const filters = [
  { label: 'All', query: {}, emptyTitle: 'No members yet' },
  { label: 'Admins', query: { role: 'admin' }, emptyTitle: 'No admins yet' },
  { label: 'Suspended', query: { status: 'suspended' }, emptyTitle: 'Nobody is suspended' },
  { label: 'Rejected', query: { status: 'rejected' }, emptyTitle: 'No rejected applicants' },
  { label: 'Approved', query: { status: 'approved' }, emptyTitle: 'No approved members yet' },
] as const;

export function MemberList() {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<(typeof filters)[number]>(filters[0]);
  const searchTerm = useDebouncedValue(searchText.trim());
  const members = usePagedQuery({
    ...listManagedMembersInfiniteOptions({ query: { q: searchTerm || undefined, ...filter.query } }),
    placeholderData: keepPreviousData,
    staleTime: 0,
    meta: { persist: false },
  });

  function clearSearch() {
    setSearchText('');
    setFilter(filters[0]);
  }

  return (
    <PagedList
      query={members}
      header={
        <>
          <SearchField label="Name or email address" value={searchText} onChange={setSearchText} />
          <ChipRow bleed role="radiogroup" aria-label="Show">
            {filters.map((option) => (
              <Chip
                key={option.label}
                role="radio"
                label={option.label}
                selected={option === filter}
                onPress={() => setFilter(option)}
              />
            ))}
          </ChipRow>
        </>
      }
      renderItem={({ item }) => <ManagedMemberCard key={item.id} member={item} />}
      empty={
        <EmptyState
          icon={searchTerm ? 'search-outline' : 'people-outline'}
          title={searchTerm ? `Nobody matches “${searchTerm}”` : filter.emptyTitle}
          message={searchTerm ? 'Check the spelling, or try part of a name or an email address.' : undefined}
          action={{ label: 'Show everyone', onPress: clearSearch }}
        />
      }
    />
  );
}
