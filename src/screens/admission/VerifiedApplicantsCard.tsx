import { approveVerifiedApplicants } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { AppText } from '@/components/AppText';
import { showToast } from '@/components/overlay';
import { formatCount } from '@/lib/format';
import { useTheme } from '@/theme';

import { useAdmissionAction } from './use-admission-action';

export function VerifiedApplicantsCard({ count }: { count: number }) {
  const { isLargeText } = useTheme();
  const Layout = isLargeText ? Column : Row;
  const [approveAll, isApproving] = useAdmissionAction({
    confirmation: {
      title: `Approve ${formatCount(count, 'verified applicant')}?`,
      message:
        'They signed in with an address on your roster. They’ll join right away and get a welcome email.',
      confirmLabel: 'Approve verified',
    },
    async sendRequest() {
      const { data } = await approveVerifiedApplicants();
      showToast(`${formatCount(data.approvedCount, 'applicant')} approved`);
    },
  });

  return (
    <Card variant="highlight">
      <Layout gap="md">
        <Column fill={!isLargeText}>
          <AppText variant="row">{formatCount(count, 'verified applicant')}</AppText>
          <AppText variant="secondary" color="textMuted">
            Matched to your roster
          </AppText>
        </Column>
        <Button compact label="Approve all" busy={isApproving} onPress={approveAll} />
      </Layout>
    </Card>
  );
}
