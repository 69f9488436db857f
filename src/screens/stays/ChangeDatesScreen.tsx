import { useQuery } from '@tanstack/react-query';

import { proposeStayDates, type StayAvailability, type StayDates } from '@/api/generated';
import { getStayAvailabilityOptions } from '@/api/generated/@tanstack/react-query.gen';
import { zStayDates } from '@/api/generated/zod.gen';
import { FormScreen, useFormField, useZodForm } from '@/components/form';
import { Header } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/overlay';
import { QueryScreen } from '@/components/QueryScreen';
import { type CachedStayRequest, useStayRequest } from '@/hooks/use-stay-request';
import { getToday } from '@/lib/calendar-date';
import { formatDateRange } from '@/lib/format';
import { getShortName, getStayTitle } from '@/lib/stay-format';
import { type ScreenProps, useStackNavigation } from '@/navigation/stack';

import { CalendarSkeleton } from './CalendarSkeleton';
import { buildDatesSummary, dateFieldMessages, StayDatesField } from './StayDatesField';
import { useRequestMutation } from './use-request-mutation';

const TITLE = 'Change dates';

const fallbackProps = {
  header: <Header back title={TITLE} />,
  skeleton: <CalendarSkeleton />,
  unavailable: {
    title: 'These dates can’t change now',
    message: 'Dates can change only on an open request, before the stay starts.',
  },
};

export function ChangeDatesScreen({ route }: ScreenProps<'ChangeDates'>) {
  const { requestId } = route.params;
  const requestQuery = useStayRequest(requestId);
  const availabilityQuery = useQuery(getStayAvailabilityOptions({ path: { requestId } }));

  return (
    <QueryScreen query={requestQuery} {...fallbackProps}>
      {(request) => (
        <QueryScreen query={availabilityQuery} {...fallbackProps}>
          {(availability) => <ChangeDatesForm request={request} availability={availability} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

type ChangeDatesFormProps = { request: CachedStayRequest; availability: StayAvailability };

function ChangeDatesForm({ request, availability }: ChangeDatesFormProps) {
  const navigation = useStackNavigation();
  const form = useZodForm(
    zStayDates,
    { checkIn: request.checkIn, checkOut: request.checkOut },
    dateFieldMessages,
  );
  const checkIn = useFormField(form, 'checkIn');
  const checkOut = useFormField(form, 'checkOut');
  const mutation = useRequestMutation((body: StayDates) =>
    proposeStayDates({ path: { requestId: request.id }, body }),
  );
  const otherName = getShortName(request.otherMember);

  async function sendProposal(dates: StayDates) {
    await mutation.mutateAsync(dates);
    showToast(`New dates sent to ${otherName}.`);
    navigation.popTo('RequestStatus', { requestId: request.id });
  }

  return (
    <FormScreen
      form={form}
      header={<Header back title={TITLE} subtitle={getStayTitle(request)} />}
      summary={buildDatesSummary(checkIn.value, checkOut.value)}
      submitLabel="Suggest dates"
      onSubmit={sendProposal}
    >
      <StayDatesField
        checkIn={checkIn}
        checkOut={checkOut}
        minDate={getToday(request.timeZone)}
        {...availability}
      />
      <Notice
        message={`Your current dates, ${formatDateRange(request.checkIn, request.checkOut)}, stand until ${otherName} agrees.`}
      />
    </FormScreen>
  );
}
