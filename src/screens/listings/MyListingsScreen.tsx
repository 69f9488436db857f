import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { usePagedQuery } from '@/api';
import type { OwnListingSummary } from '@/api/generated';
import {
  getHostingPreferencesOptions,
  listOwnListingsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/stack';

import { DeleteListingSheet } from './DeleteListingSheet';
import { OwnListingCard, OwnListingCardSkeleton } from './OwnListingCard';

export function MyListingsScreen({ navigation }: ScreenProps<'MyListings'>) {
  const query = usePagedQuery(listOwnListingsInfiniteOptions());
  const { data: preferences } = useQuery(getHostingPreferencesOptions());
  const [listingToDelete, setListingToDelete] = useState<OwnListingSummary>();

  function createListing() {
    navigation.navigate('ListingEditor');
  }

  const notAcceptingNotice = (
    <Notice tone="warning" icon="moon" message="You’re not accepting guests, so nobody can request a stay.">
      <Button
        compact
        variant="outline"
        label="Hosting preferences"
        onPress={() => navigation.navigate('HostingPreferences')}
      />
    </Notice>
  );

  return (
    <Screen
      header={
        <Header
          back
          title="My listings"
          subtitle="Homes you share"
          trailing={<IconButton variant="primary" icon="add" label="New listing" onPress={createListing} />}
        />
      }
    >
      <PagedList
        query={query}
        header={preferences?.acceptingGuests === false ? notAcceptingNotice : null}
        renderItem={({ item }) => <OwnListingCard listing={item} onDelete={() => setListingToDelete(item)} />}
        skeleton={[0, 1].map((index) => (
          <OwnListingCardSkeleton key={index} />
        ))}
        empty={
          <EmptyState
            icon="home-outline"
            title="Open your door"
            message="A spare room or a couch is plenty. You choose the nights, and only guests you accept see your address."
            action={{ label: 'List your home', onPress: createListing }}
          />
        }
      />
      {listingToDelete && (
        <DeleteListingSheet listing={listingToDelete} onClose={() => setListingToDelete(undefined)} />
      )}
    </Screen>
  );
}
