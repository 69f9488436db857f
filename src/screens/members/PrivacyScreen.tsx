import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import type { ScreenProps } from '@/navigation/stack';

import { DirectoryCard } from './DirectoryCard';
import { buildPublicSummary } from './member-summary';
import { PrivacySwitches } from './PrivacySwitches';
import { usePrivacySettings } from './use-privacy-settings';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { viewer, changeSetting } = usePrivacySettings();

  return (
    <Screen
      header={<Header back title="Privacy" subtitle="Changes apply at once" />}
      offlineMessage="No connection. Go online to change these settings."
    >
      <ScrollContent>
        <Card variant="highlight">
          <Column gap="md">
            <AppText role="heading" variant="cardTitle">
              What others see
            </AppText>
            <DirectoryCard member={buildPublicSummary(viewer)} />
            <Row gap="sm">
              <Icon
                inline
                name={viewer.directoryVisible ? 'eye-outline' : 'eye-off-outline'}
                size={18}
                color="accent"
              />
              <Column fill>
                <AppText variant="secondary" color="textMuted">
                  {viewer.directoryVisible
                    ? 'Members can find you in Fellows.'
                    : 'You don’t appear in Fellows or its search.'}
                </AppText>
              </Column>
            </Row>
          </Column>
        </Card>
        <PrivacySwitches title="Your profile" settings={viewer} onChange={changeSetting} />
        <MenuGroup
          title="Safety"
          footnote="Only you and the admins see your email address. Your home address is shared only with guests you accept."
        >
          <MenuRow
            icon="ban-outline"
            label="Blocked members"
            onPress={() => navigation.navigate('BlockedMembers')}
          />
        </MenuGroup>
      </ScrollContent>
    </Screen>
  );
}
