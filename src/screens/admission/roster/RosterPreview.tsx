import { type ReactNode, useState } from 'react';

import type { RosterImportReport, RosterRow, RosterRows, RosterSkipReason } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { MenuGroup } from '@/components/MenuGroup';
import { Notice } from '@/components/Notice';
import { Tag } from '@/components/Tag';
import { formatCount, joinDetails } from '@/lib/format';
import { createStyles } from '@/theme';

import { RosterEntryRow } from './RosterEntryRow';

const COLLAPSED_ROW_COUNT = 3;

const skipReasonTexts: Record<RosterSkipReason, { title: string; advice?: string }> = {
  invalid_email: { title: 'not an email address' },
  missing_email: { title: 'no email address' },
  extra_values: {
    title: 'more values than headings',
    advice: 'Give every column a heading, and put quotation marks around a value that has a comma.',
  },
  value_too_long: {
    title: 'a value is too long',
    advice: 'A name or cohort can have 80 characters, and an organization 120.',
  },
  repeated_email: {
    title: 'repeated in this file',
    advice: 'The first row with an address is the one that counts.',
  },
  already_listed: {
    title: 'already on the roster',
    advice: 'To change an entry, remove it and import it again.',
  },
};

export function RosterPreview({
  report: { added, skipped, ignoredColumns },
}: {
  report: RosterImportReport;
}) {
  const skippedCount = skipped.reduce((sum, group) => sum + group.rows.count, 0);
  const skippedSummary = skippedCount > 0 && `${formatCount(skippedCount, 'row')} will be skipped.`;

  return (
    <>
      {added.count > 0 ? (
        <Notice
          tone="success"
          icon="person-add"
          title={`${formatCount(added.count, 'person', 'people')} to add`}
          message={skippedSummary || 'Every row looks good.'}
        />
      ) : (
        <Notice
          title="Nobody new to add"
          message={skippedSummary || 'There are no rows below the headings.'}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Notice tone="neutral" message={`Columns we won’t import: ${ignoredColumns.join(', ')}`} />
      )}
      {skipped.map(({ reason, rows }) => (
        <RowGroup
          key={reason}
          title={`Skipped: ${skipReasonTexts[reason].title}`}
          advice={skipReasonTexts[reason].advice}
          rows={rows}
          renderRow={(row) => <SkippedRow row={row} needsCorrection={reason !== 'already_listed'} />}
        />
      ))}
      {added.count > 0 && (
        <RowGroup title="To add" rows={added} renderRow={(row) => <RosterEntryRow entry={row} />} />
      )}
    </>
  );
}

type RowGroupProps = {
  title: string;
  advice?: string;
  rows: RosterRows;
  renderRow: (row: RosterRow) => ReactNode;
};

function RowGroup({ title, advice, rows: { count, firstRows }, renderRow }: RowGroupProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? firstRows : firstRows.slice(0, COLLAPSED_ROW_COUNT);
  const countNote =
    visibleRows.length < count && `Showing ${visibleRows.length} of ${formatCount(count, 'row')}.`;

  return (
    <MenuGroup title={title} footnote={[countNote, advice].filter(Boolean).join(' ')}>
      {visibleRows.map((row) => (
        <Column key={row.rowNumber} style={styles.row}>
          {renderRow(row)}
        </Column>
      ))}
      {visibleRows.length < firstRows.length && (
        <Button compact label="Show more" variant="text" onPress={() => setIsExpanded(true)} />
      )}
    </MenuGroup>
  );
}

function SkippedRow({ row, needsCorrection }: { row: RosterRow; needsCorrection: boolean }) {
  return (
    <Row accessible gap="md" align="flex-start">
      <Tag label={`Row ${row.rowNumber}`} tone={needsCorrection ? 'warning' : 'neutral'} />
      <Column fill>
        <AppText>{row.email || joinDetails(row.name, row.organization, row.cohort)}</AppText>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({ row: { padding: spacing.md } }));
