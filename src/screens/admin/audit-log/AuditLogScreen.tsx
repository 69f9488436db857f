import { usePagedQuery } from '@/api';
import type { AuditEntry } from '@/api/generated';
import { listAuditEntriesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { formatDateTime, joinDetails, preventLineBreaks } from '@/lib/format';
import { useTheme } from '@/theme';

import { describeAuditEntry } from './describe-audit-entry';

export function AuditLogScreen() {
  const entries = usePagedQuery({
    ...listAuditEntriesInfiniteOptions(),
    staleTime: 0,
    meta: { persist: false },
  });
  return (
    <Screen header={<Header back title="Audit log" subtitle="What the admins have done" />}>
      <PagedList
        query={entries}
        renderItem={({ item }) => <AuditEntryRow entry={item} />}
        empty={
          <EmptyState
            icon="time-outline"
            title="Nothing here yet"
            message="Approvals, removals, suspensions and changes of role are listed here."
          />
        }
      />
    </Screen>
  );
}

function AuditEntryRow({ entry }: { entry: AuditEntry }) {
  const { isLargeText } = useTheme();
  const { text, icon, tone } = describeAuditEntry(entry);
  return (
    <Card padding="md">
      <Row accessible gap="md">
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <Column fill gap="xxs">
          <AppText variant="label">{text}</AppText>
          <AppText variant="secondary" color="textMuted">
            {joinDetails(
              entry.admin?.name ?? 'Server operator',
              preventLineBreaks(formatDateTime(entry.createdAt)),
            )}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
