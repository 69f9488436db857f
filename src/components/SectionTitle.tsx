import { createStyles } from '@/theme';

import type { Action } from './action';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Layout';

export function SectionTitle({ title, action }: { title: string; action?: Action }) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.row}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { marginTop: spacing.xs },
  title: { flex: 1 },
  action: { maxWidth: '50%', marginVertical: -spacing.sm, paddingHorizontal: spacing.xs },
}));
