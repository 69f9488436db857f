import type { Action } from '@/components/action';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyles } from '@/theme';

export function MapNotice({ message, action }: { message: string; action: Action }) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <Card padding="sm" style={styles.card}>
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      <Button compact {...action} />
    </Card>
  );
}

const useStyles = createStyles(({ shadows, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', boxShadow: shadows.floating },
  message: { flex: 1, paddingHorizontal: spacing.sm },
}));
