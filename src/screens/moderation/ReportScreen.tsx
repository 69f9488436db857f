import { useMutation } from '@tanstack/react-query';
import * as z from 'zod';

import { createReportMutation } from '@/api/generated/@tanstack/react-query.gen';
import { zReportInput } from '@/api/generated/zod.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { UnavailableState } from '@/components/UnavailableState';
import { useAnnouncement } from '@/hooks/use-announcement';
import { playSuccessHaptic } from '@/lib/haptics';
import { type ScreenProps, useStackNavigation } from '@/navigation/stack';

import { ReportForm } from './ReportForm';

const zReportTarget = zReportInput.pick({ targetType: true }).extend({ targetId: z.string() });

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  // A deep link may omit or misspell the parameters.
  const target = zReportTarget.safeParse(route.params).data;
  if (target) return <ReportSteps {...target} />;

  return (
    <Screen header={<Header back="close" title="Report" />}>
      <ScrollContent>
        <UnavailableState
          icon="link-outline"
          title="This link is incomplete"
          message="Open the menu of what you want to report, and choose Report."
        />
      </ScrollContent>
    </Screen>
  );
}

function ReportSteps({ targetType, targetId }: z.infer<typeof zReportTarget>) {
  const navigation = useStackNavigation();
  const mutation = useMutation({ ...createReportMutation(), onSuccess: playSuccessHaptic });
  useAnnouncement(mutation.isSuccess ? 'Report sent' : undefined);
  const header = <Header back="close" title={`Report ${targetType}`} subtitle="Only admins will read this" />;

  if (!mutation.isSuccess) {
    return (
      <ReportForm
        header={header}
        targetType={targetType}
        onSubmit={(values) => mutation.mutateAsync({ body: { targetType, targetId, ...values } })}
      />
    );
  }

  const blockAction = {
    label: 'Block this member too',
    onPress: () => navigation.replace('BlockMember', { memberId: targetId }),
  };
  return (
    <Screen
      header={header}
      footer={
        <Footer>
          <Button label="Done" onPress={navigation.goBack} />
        </Footer>
      }
    >
      <ScrollContent>
        <EmptyState
          icon="shield-checkmark-outline"
          tone="success"
          title="Thank you for telling us"
          message="An admin will read your report and decide what to do. The member isn’t told who reported."
          secondaryAction={targetType === 'member' ? blockAction : undefined}
        />
      </ScrollContent>
    </Screen>
  );
}
