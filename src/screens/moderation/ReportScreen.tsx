import { useMutation } from '@tanstack/react-query';

import { createReportMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useAnnouncement } from '@/hooks/use-announcement';
import { playSuccessHaptic } from '@/lib/haptics';
import type { ScreenProps } from '@/navigation/stack';

import { ReportForm } from './ReportForm';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>) {
  const { targetType, targetId } = route.params;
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
