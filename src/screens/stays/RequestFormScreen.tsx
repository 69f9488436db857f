import { hasErrorCode } from '@/api';
import { createStayRequest, type ListingDetail, type StayRequestInput } from '@/api/generated';
import { zStayDates, zStayRequestInput } from '@/api/generated/zod.gen';
import { FormScreen, FormTextField, Stepper, useFormField, useZodForm } from '@/components/form';
import { Header } from '@/components/Header';
import { showToast } from '@/components/overlay';
import { QueryScreen } from '@/components/QueryScreen';
import { useClientId } from '@/hooks/use-client-id';
import { useListingDetail } from '@/hooks/use-listing-detail';
import { getShortName } from '@/lib/stay-format';
import { type ScreenProps, useStackNavigation } from '@/navigation/stack';

import { CalendarSkeleton } from './CalendarSkeleton';
import type { StaysParams } from './routes';
import { buildDatesSummary, dateFieldMessages, StayDatesField } from './StayDatesField';
import { useRequestMutation } from './use-request-mutation';

const TITLE = 'Request a stay';

const formSchema = zStayRequestInput.omit({ clientId: true, listingId: true });

const disabledReasons = {
  own_listing: 'This is your own home.',
  paused: 'This home is paused for now.',
  not_accepting_guests: 'This home isn’t accepting guests right now.',
  no_available_nights: 'This home has no open nights right now.',
};

type RequestFormProps = { listing: ListingDetail; params: StaysParams['RequestForm'] };

export function RequestFormScreen({ route }: ScreenProps<'RequestForm'>) {
  const query = useListingDetail(route.params.listingId);
  return (
    <QueryScreen
      query={query}
      header={<Header back title={TITLE} />}
      skeleton={<CalendarSkeleton />}
      unavailable={{
        title: 'This home is no longer available',
        message: 'Its host may have paused or removed it.',
      }}
    >
      {(listing) => <RequestForm listing={listing} params={route.params} />}
    </QueryScreen>
  );
}

/** The parameters can come from a link, so malformed ones are ignored. */
function buildDefaultValues({ listing, params }: RequestFormProps) {
  const dates = zStayDates.catch({ checkIn: '', checkOut: '' }).parse(params);
  const guests = formSchema.shape.guests.catch(1).parse(params.guests);
  return { ...dates, guests: Math.min(guests, listing.capacity), message: '' };
}

function RequestForm({ listing, params }: RequestFormProps) {
  const navigation = useStackNavigation();
  const { clientId } = useClientId();
  const form = useZodForm(formSchema, buildDefaultValues({ listing, params }), dateFieldMessages);
  const checkIn = useFormField(form, 'checkIn');
  const checkOut = useFormField(form, 'checkOut');
  const guests = useFormField(form, 'guests');
  const mutation = useRequestMutation((body: StayRequestInput) => createStayRequest({ body }));
  const hostName = getShortName(listing.host);

  async function sendRequest(values: Omit<StayRequestInput, 'clientId' | 'listingId'>) {
    try {
      const request = await mutation.mutateAsync({ ...values, clientId, listingId: listing.id });
      showToast(`Request sent to ${hostName}.`);
      navigation.replace('RequestStatus', { requestId: request.id });
    } catch (error) {
      // The selection would cover the nights that the refreshed calendar strikes out.
      if (hasErrorCode(error, 'dates_not_available')) {
        form.setValue('checkIn', '');
        form.setValue('checkOut', '');
      }
      throw error;
    }
  }

  return (
    <FormScreen
      form={form}
      header={<Header back title={TITLE} subtitle={listing.title} />}
      summary={buildDatesSummary(checkIn.value, checkOut.value)}
      disabledReason={listing.unavailableReason && disabledReasons[listing.unavailableReason]}
      submitLabel="Send request"
      onSubmit={sendRequest}
    >
      <StayDatesField
        checkIn={checkIn}
        checkOut={checkOut}
        availableNights={listing.availableNights}
        minDate={listing.earliestCheckIn}
        maxNights={listing.maxNights}
      />
      <Stepper
        label="Guests"
        description={`Room for ${listing.capacity}`}
        min={1}
        max={listing.capacity}
        {...guests}
      />
      <FormTextField
        multiline
        form={form}
        name="message"
        label={`Message to ${hostName}`}
        placeholder={`Say hello, and tell ${hostName} what brings you to ${listing.city}.`}
      />
    </FormScreen>
  );
}
