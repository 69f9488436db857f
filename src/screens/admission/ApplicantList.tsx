import { useEffect } from 'react';

import { buildTagFilter } from '@/api';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { useStackNavigation } from '@/navigation/stack';
import { refreshQueries, subscribeToFrame } from '@/realtime';

import { ApplicantCard, ApplicantCardSkeleton } from './ApplicantCard';
import { useApplicants } from './use-applicants';
import { VerifiedApplicantsCard } from './VerifiedApplicantsCard';

const skeleton = (
  <>
    <ApplicantCardSkeleton />
    <ApplicantCardSkeleton />
  </>
);

export function ApplicantList() {
  const navigation = useStackNavigation();
  const applicants = useApplicants();
  const verifiedCount = applicants.data?.pages[0]?.verifiedCount ?? 0;

  // The server sends this frame to every admin when the queue changes.
  useEffect(() => subscribeToFrame('badges:changed', () => refreshQueries(buildTagFilter('admission'))), []);

  return (
    <PagedList
      query={applicants}
      skeleton={skeleton}
      header={verifiedCount > 0 ? <VerifiedApplicantsCard count={verifiedCount} /> : null}
      // The key keeps a recycled row from inheriting another applicant's busy state.
      renderItem={({ item }) => <ApplicantCard key={item.id} applicant={item} />}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title="Nobody is waiting"
          message="New applications appear here. People on your roster arrive already verified."
          action={{ label: 'Open the roster', onPress: () => navigation.navigate('Roster') }}
        />
      }
    />
  );
}
