import { View } from 'react-native';

import type { MemberProfile, MemberSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { LinkedText } from '@/components/LinkedText';
import { openLink } from '@/components/open-link';
import { Tag } from '@/components/Tag';
import { joinDetails } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';
import { createStyles } from '@/theme';

import { formatCohort } from './format-cohort';

export const PROFILE_AVATAR_SIZE = 96;

type ProfileHeroProps = {
  member: MemberSummary;
  /** Absent until it has loaded. */
  profile?: MemberProfile;
  isOwn: boolean;
  onShowListings: () => void;
};

export function ProfileHero({ member, profile, isOwn, onShowListings }: ProfileHeroProps) {
  const styles = useStyles();
  const { navigate } = useStackNavigation();
  const { bio, cohort, hosting, linkedinUrl, listings = [] } = profile ?? {};
  const details = joinDetails(member.organization, member.city && `${member.city}, ${member.country}`);

  return (
    <Card variant="highlight" style={styles.card}>
      <Column gap="xs">
        <View style={styles.avatarRing}>
          <Avatar member={member} size={PROFILE_AVATAR_SIZE} />
        </View>
        <AppText role="heading" variant="title" align="center" maxScale={1.5}>
          {member.name}
        </AppText>
        {details ? (
          <AppText variant="secondary" color="textMuted" align="center">
            {details}
          </AppText>
        ) : null}
      </Column>
      {(hosting || cohort) && (
        <Row wrap gap="sm" justify="center">
          {hosting && <Tag icon="home" label="Hosting" tone="success" />}
          {cohort && <Tag icon="ribbon" label={formatCohort(cohort)} tone="sand" />}
        </Row>
      )}
      {bio ? <LinkedText align="center">{bio}</LinkedText> : null}
      <ButtonRow>
        {!isOwn && listings.length > 0 && (
          <Button compact variant="outline" icon="home-outline" label="Listings" onPress={onShowListings} />
        )}
        {linkedinUrl && (
          <Button
            compact
            role="link"
            variant="outline"
            icon="logo-linkedin"
            label="LinkedIn"
            onPress={() => openLink(linkedinUrl)}
          />
        )}
        {isOwn ? (
          <Button
            compact
            icon="create-outline"
            label="Edit profile"
            onPress={() => navigate('ProfileEdit')}
          />
        ) : (
          <Button
            compact
            icon="chatbubble-outline"
            label="Message"
            onPress={() => navigate('Chat', { memberId: member.id })}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.sheet },
  avatarRing: {
    alignSelf: 'center',
    marginBottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
