import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryClient } from '@/api';
import { type HostingPreferences, updateHostingPreferences } from '@/api/generated';
import { getHostingPreferencesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { zHostingPreferences } from '@/api/generated/zod.gen';
import { FormScreen, FormTextField, Stepper, SwitchRow, useFormField, useZodForm } from '@/components/form';
import { Header } from '@/components/Header';
import { Column } from '@/components/Layout';
import { MenuGroup } from '@/components/MenuGroup';
import { showToast } from '@/components/overlay';
import { QueryScreen } from '@/components/QueryScreen';
import { SkeletonBlock, SkeletonLine, SkeletonRows } from '@/components/Skeleton';
import { formatCount } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';

import { getBounds } from './get-bounds';
import { invalidateListings } from './invalidate-listings';

const header = <Header back title="Hosting preferences" subtitle="For all of your listings" />;

const skeleton = (
  <>
    <SkeletonRows count={3} />
    <SkeletonLine width="35%" />
    <SkeletonBlock height={118} radius="input" />
  </>
);

export function HostingPreferencesScreen() {
  const query = useQuery(getHostingPreferencesOptions());
  return (
    <QueryScreen query={query} header={header} skeleton={skeleton}>
      {(preferences) => <PreferencesForm preferences={preferences} />}
    </QueryScreen>
  );
}

function PreferencesForm({ preferences }: { preferences: HostingPreferences }) {
  const navigation = useStackNavigation();
  const form = useZodForm(zHostingPreferences, preferences);
  const acceptingGuests = useFormField(form, 'acceptingGuests');
  const maxNights = useFormField(form, 'maxNights');
  const minNoticeDays = useFormField(form, 'minNoticeDays');

  // The form opens on cached values, which another device may have changed since.
  useEffect(() => form.reset(preferences, { keepDirtyValues: true }), [form, preferences]);

  async function savePreferences(body: HostingPreferences) {
    const { data } = await updateHostingPreferences({ body });
    queryClient.setQueryData(getHostingPreferencesOptions().queryKey, data);
    void invalidateListings();
    showToast('Hosting preferences saved');
    navigation.goBack();
  }

  return (
    <FormScreen form={form} header={header} submitLabel="Save" onSubmit={savePreferences}>
      <Column gap="md">
        <MenuGroup>
          <SwitchRow
            icon="home-outline"
            label="Accepting guests"
            description={
              acceptingGuests.value
                ? 'Members can ask to stay'
                : 'No new requests. Stays you’ve accepted still stand.'
            }
            {...acceptingGuests}
          />
        </MenuGroup>
        <Stepper
          label="Longest stay"
          description={`Up to ${formatCount(maxNights.value, 'night')}`}
          {...getBounds(zHostingPreferences.shape.maxNights)}
          {...maxNights}
        />
        <Stepper
          label="Notice"
          description={
            minNoticeDays.value === 0
              ? 'Same day is fine'
              : `At least ${formatCount(minNoticeDays.value, 'day')} ahead`
          }
          {...getBounds(zHostingPreferences.shape.minNoticeDays)}
          {...minNoticeDays}
        />
      </Column>
      <FormTextField
        form={form}
        name="note"
        label="Note to guests"
        hint="Optional. Members read it before they ask to stay."
        placeholder="Weekends suit me best. Tell me what brings you to town."
        multiline
      />
    </FormScreen>
  );
}
