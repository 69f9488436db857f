import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { createStyles } from '@/theme';

export function RosterFileGuide() {
  return (
    <>
      <MenuGroup title="Your spreadsheet">
        <ExampleRow isHeader email="Email" name="Name" cohort="Cohort" />
        <ExampleRow email="ada@example.org" name="Ada Obi" cohort="2024" />
        <ExampleRow email="leo@example.org" name="Leo Marín" cohort="2025" />
      </MenuGroup>
      <MenuGroup title="How it works" footnote="Only admins see the roster, and we don’t email anyone on it.">
        <MenuRow
          icon="grid-outline"
          label="One person per row"
          description="Only Email is required. Add Name, Organization and Cohort in any order."
        />
        <MenuRow
          icon="document-text-outline"
          label="Save it as CSV UTF-8"
          description="Up to 50,000 rows and 10 MB."
        />
        <MenuRow
          icon="repeat-outline"
          label="Import again any time"
          description="People who are already on the roster stay as they are."
        />
      </MenuGroup>
    </>
  );
}

type ExampleRowProps = { email: string; name: string; cohort: string; isHeader?: boolean };

function ExampleRow({ email, name, cohort, isHeader = false }: ExampleRowProps) {
  const styles = useStyles();
  const textProps = {
    variant: isHeader ? 'secondaryBold' : 'secondary',
    color: isHeader ? 'text' : 'textMuted',
    numberOfLines: 1,
    maxScale: 1.1,
  } as const;
  return (
    <Row accessible gap="xs" style={styles.row}>
      <AppText {...textProps} style={styles.email}>
        {email}
      </AppText>
      <AppText {...textProps} style={styles.name}>
        {name}
      </AppText>
      <AppText {...textProps} style={styles.cohort}>
        {cohort}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { padding: spacing.md },
  email: { flex: 7 },
  name: { flex: 4 },
  cohort: { flex: 3 },
}));
