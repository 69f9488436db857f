import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MemberSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { MemberRow } from '@/components/MemberRow';

type DirectoryCardProps = {
  member: MemberSummary;
  hosting?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
};

export function DirectoryCard({ member, hosting = false, ...rowProps }: DirectoryCardProps) {
  const { city, organization } = member;
  return (
    <Card padding="md">
      <MemberRow member={member} subtitle={organization} avatarSize={56} {...rowProps}>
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
