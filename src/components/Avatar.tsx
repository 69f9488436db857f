import { View } from 'react-native';

import type { MemberSummary } from '@/api/generated';
import { getInitials } from '@/lib/format';
import { createStyles, tintNames, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { RemoteImage } from './MediaImage';

export type AvatarMember = Pick<MemberSummary, 'id' | 'name' | 'photoKey'> & { deleted?: boolean };

const INITIALS_SIZE_RATIO = 0.36;

function getTintName(memberId: string) {
  const checksum = Array.from(memberId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return tintNames[checksum % tintNames.length] ?? 'blue';
}

/** Decorative: show the member's name beside it. The initials remain visible until the photo loads. */
export function Avatar({ member, size = 44 }: { member: AvatarMember; size?: number }) {
  const { colors, tints } = useTheme();
  const styles = useStyles();
  const initials = member.deleted ? '' : getInitials(member.name);
  const backgroundColor = member.deleted ? colors.surfaceMuted : tints[getTintName(member.id)].strongFill;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <AppText
          variant="cardTitle"
          style={{ fontSize: Math.round(size * INITIALS_SIZE_RATIO), lineHeight: size }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color="textMuted" />
      )}
      {member.photoKey ? <RemoteImage mediaKey={member.photoKey} size="small" /> : null}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  avatar: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
