import type { MemberSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { createStyles } from '@/theme';

type MemberTileProps = { member: MemberSummary; caption: string | undefined; onPress: () => void };

/** A member in a row that scrolls sideways. */
export function MemberTile({ member, caption, onPress }: MemberTileProps) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Avatar member={member} />
      <Column style={styles.text}>
        <AppText variant="label" numberOfLines={1}>
          {member.name}
        </AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={1}>
          {caption}
        </AppText>
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ isLargeText, spacing }) => ({
  tile: {
    maxWidth: isLargeText ? 340 : 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: spacing.lg,
  },
  text: { flexShrink: 1 },
}));
