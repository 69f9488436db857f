import Constants from 'expo-constants';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CommunityRules } from '@/components/CommunityRules';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { composeEmail, openLink } from '@/components/open-link';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionTitle } from '@/components/SectionTitle';
import { refreshViewer, useViewer } from '@/stores/session';
import { useTheme } from '@/theme';

const externalLinkIcon = <Icon name="open-outline" size={18} />;

export function AboutScreen() {
  const { name, rules, contactEmail } = useViewer().community;
  const { isLargeText } = useTheme();

  return (
    <Screen
      header={<Header back title="About" subtitle={`Porchlight version ${Constants.expoConfig?.version}`} />}
    >
      <ScrollContent onRefresh={refreshViewer}>
        <Card variant="highlight">
          <Row gap="md">
            {!isLargeText && <Logo size={56} />}
            <Column fill>
              <AppText variant="section">{name}</AppText>
              <AppText variant="secondary" color="textMuted">
                A private community whose members host one another, for free.
              </AppText>
            </Column>
          </Row>
        </Card>

        <SectionTitle title="Community rules" />
        <CommunityRules rules={rules} />
        {contactEmail ? (
          <MenuGroup>
            <MenuRow
              icon="mail-outline"
              label="Email the admins"
              description={contactEmail}
              onPress={() => composeEmail(contactEmail)}
            />
          </MenuGroup>
        ) : null}

        <SectionTitle title="Data credits" />
        <MenuGroup>
          <MenuRow
            icon="earth-outline"
            label="GeoNames"
            description="Our towns and time zones are a selection from its data"
            trailing={externalLinkIcon}
            onPress={() => openLink('https://www.geonames.org')}
          />
          <MenuRow
            icon="document-text-outline"
            label="CC BY 4.0"
            description="The licence of the GeoNames data"
            trailing={externalLinkIcon}
            onPress={() => openLink('https://creativecommons.org/licenses/by/4.0/')}
          />
        </MenuGroup>
      </ScrollContent>
    </Screen>
  );
}
