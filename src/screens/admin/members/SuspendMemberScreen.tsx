import { useMutation, useQuery } from '@tanstack/react-query';

import { hasErrorCode, uncachedQueryOptions } from '@/api';
import { removeReportTarget, suspendMember, type SuspensionInput } from '@/api/generated';
import { getSuspensionPreviewOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Header } from '@/components/Header';
import { showToast } from '@/components/overlay';
import { QueryScreen } from '@/components/QueryScreen';
import { SkeletonBlock, SkeletonLine, SkeletonMenuGroup } from '@/components/Skeleton';
import { getFirstName } from '@/lib/format';
import type { ScreenProps } from '@/navigation/stack';
import { refreshContent } from '@/screens/moderation/refresh-content';

import { SuspensionForm } from './SuspensionForm';

const skeleton = (
  <>
    <SkeletonMenuGroup rowCount={3} />
    <SkeletonLine width="20%" />
    <SkeletonBlock height={120} radius="input" />
  </>
);

export function SuspendMemberScreen({ navigation, route }: ScreenProps<'SuspendMember'>) {
  const { memberId, reportId } = route.params;
  const query = useQuery({ ...getSuspensionPreviewOptions({ path: { memberId } }), ...uncachedQueryOptions });
  const mutation = useMutation({
    mutationFn: (body: SuspensionInput) =>
      reportId
        ? removeReportTarget({ path: { reportId }, body })
        : suspendMember({ path: { memberId }, body }),
    // A stay that began after the preview loaded needs its warning.
    onError: (error) => hasErrorCode(error, 'stay_in_progress') && query.refetch(),
  });

  async function submitSuspension(name: string, body: SuspensionInput) {
    await mutation.mutateAsync(body);
    showToast(`${getFirstName(name)} is suspended`);
    navigation.goBack();
    void refreshContent();
  }

  const header = <Header back="close" title="Suspend member" subtitle={query.data?.name} />;
  return (
    <QueryScreen
      query={query}
      header={header}
      skeleton={skeleton}
      unavailable={{
        title: 'No longer a member',
        message: 'They’re already suspended, or they deleted their account.',
      }}
    >
      {(preview) => (
        <SuspensionForm
          header={header}
          preview={preview}
          onSubmit={(body) => submitSuspension(preview.name, body)}
        />
      )}
    </QueryScreen>
  );
}
