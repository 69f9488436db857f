import { type RoutePaths, Stack } from '@/navigation/stack';

import type { StepName } from './editor/steps';
import { HostingPreferencesScreen } from './HostingPreferencesScreen';
import { ListingEditorScreen } from './ListingEditorScreen';
import { MyListingsScreen } from './MyListingsScreen';

export type ListingsParams = {
  MyListings: undefined;
  ListingEditor: { listingId?: string; step?: StepName } | undefined;
  HostingPreferences: undefined;
};

export const listingsPaths: RoutePaths<ListingsParams> = {
  MyListings: 'my-listings',
  ListingEditor: 'listing-editor',
  HostingPreferences: 'hosting-preferences',
};

export const listingsScreens = (
  <>
    <Stack.Screen name="MyListings" component={MyListingsScreen} />
    <Stack.Screen name="ListingEditor" component={ListingEditorScreen} />
    <Stack.Screen name="HostingPreferences" component={HostingPreferencesScreen} />
  </>
);
