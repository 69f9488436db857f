import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MemberSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { MemberRow } from '@/components/MemberRow';
import { useTheme } from '@/theme';

type DirectoryCardProps = {
  member: MemberSummary;
  hosting?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
};

/** With large text it omits `trailing`, to leave the text its width. */
export function DirectoryCard({ member, hosting = false, trailing, onPress }: DirectoryCardProps) {
  const { isLargeText } = useTheme();
  const { city, organization } = member;
  return (
    <Card padding="md">
      <MemberRow
        member={member}
        subtitle={organization}
        avatarSize={56}
        trailing={!isLargeText && trailing}
        onPress={onPress}
      >
        {(city || hosting) && (
          <Row gap="xs">
            {city && <Icon inline name="location-outline" size={15} color="textMuted" />}
            <AppText variant="secondary" color="textMuted" style={styles.location}>
              {city}
              {city && hosting && ' · '}
              {hosting && (
                <AppText variant="secondaryBold" color="accent">
                  Hosting
                </AppText>
              )}
            </AppText>
          </Row>
        )}
      </MemberRow>
    </Card>
  );
}

const styles = StyleSheet.create({ location: { flexShrink: 1 } });
