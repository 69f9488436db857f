import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { invalidateTags } from '@/api';
import { type OfferInput, type OfferState, saveOffer } from '@/api/generated';
import { getOfferStateOptions } from '@/api/generated/@tanstack/react-query.gen';
import { zOfferInput } from '@/api/generated/zod.gen';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FormScreen, FormTextField, OptionCards, useFormField, useZodForm } from '@/components/form';
import { Header } from '@/components/Header';
import { Column } from '@/components/Layout';
import { MemberRow } from '@/components/MemberRow';
import { showToast } from '@/components/overlay';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SkeletonRows } from '@/components/Skeleton';
import { joinDetails } from '@/lib/format';
import { type ScreenProps, useStackNavigation } from '@/navigation/stack';
import { usePostDetail } from '@/screens/community/use-post-detail';

import { isTravelPlan } from './travel-plan';
import { TripSummary } from './TripSummary';

const header = <Header back="close" title="Offer your place" />;

export function OfferFormScreen({ route, navigation }: ScreenProps<'OfferForm'>) {
  const { postId } = route.params;
  const query = useQuery(getOfferStateOptions({ path: { postId } }));
  const { post } = usePostDetail(postId);

  return (
    <QueryScreen query={query} header={header} skeleton={<SkeletonRows count={3} />}>
      {(state) =>
        state.listings.length > 0 ? (
          <OfferForm postId={postId} state={state}>
            {post && isTravelPlan(post) && (
              <Card>
                <Column gap="md">
                  <MemberRow member={post.author} subtitle={post.title} />
                  <TripSummary plan={post} />
                </Column>
              </Card>
            )}
          </OfferForm>
        ) : (
          <Screen header={header}>
            <ScrollContent>
              <EmptyState
                icon="home-outline"
                title="Nothing to offer yet"
                message="You need a published place within 25 km of their destination that’s open on their dates."
                action={{ label: 'Go to my listings', onPress: () => navigation.replace('MyListings') }}
              />
            </ScrollContent>
          </Screen>
        )
      }
    </QueryScreen>
  );
}

type OfferFormProps = { postId: string; state: OfferState; children: ReactNode };

function OfferForm({ postId, state: { listings, offer }, children }: OfferFormProps) {
  const navigation = useStackNavigation();
  const initialListing = listings.find(({ id }) => id === offer?.listingId) ?? listings[0];
  const form = useZodForm(zOfferInput, { listingId: initialListing?.id, note: offer?.note ?? '' });

  async function submitOffer(body: OfferInput) {
    await saveOffer({ path: { postId }, body });
    await invalidateTags('travel');
    navigation.goBack();
    showToast(offer ? 'Changes saved.' : 'Thank you for offering.');
  }

  return (
    <FormScreen
      form={form}
      header={header}
      submitLabel={offer ? 'Save changes' : 'Send offer'}
      onSubmit={submitOffer}
    >
      {children}
      <OptionCards
        label="Your place"
        hint="Nothing is booked until they ask and you accept."
        options={listings.map(({ id, title, city, capacity }) => ({
          value: id,
          label: title,
          description: joinDetails(city, `Sleeps ${capacity}`),
          icon: 'home-outline',
        }))}
        {...useFormField(form, 'listingId')}
      />
      <FormTextField
        form={form}
        name="note"
        label="Note"
        placeholder="Say hello, and why it might suit them."
        privacyNote="Only they see your offer."
        multiline
      />
    </FormScreen>
  );
}
