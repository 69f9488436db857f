import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { LinkedText } from '@/components/LinkedText';
import { MemberRow } from '@/components/MemberRow';
import { useOpenProfile } from '@/hooks/use-open-profile';
import type { CachedStayRequest } from '@/hooks/use-stay-request';
import { joinDetails } from '@/lib/format';
import { getShortName } from '@/lib/stay-format';
import { useStackNavigation } from '@/navigation/stack';

/** The other party, and the message with which the guest made the request. */
export function PartyCard({ request: { role, otherMember, message } }: { request: CachedStayRequest }) {
  const navigation = useStackNavigation();
  const openProfile = useOpenProfile();
  const params = { memberId: otherMember.id };
  const name = getShortName(otherMember);

  return (
    <Card>
      <Column gap="md">
        <MemberRow
          member={otherMember}
          subtitle={joinDetails(role === 'guest' ? 'Host' : 'Guest', otherMember.organization)}
          onPress={otherMember.deleted ? undefined : () => openProfile(otherMember)}
          trailing={
            !otherMember.deleted && (
              <IconButton
                icon="chatbubble-outline"
                label={`Chat with ${name}`}
                onPress={() => navigation.navigate('Chat', params)}
              />
            )
          }
        />
        {message ? (
          <Column gap="xxs">
            {role === 'guest' && (
              <AppText variant="secondaryBold" color="textMuted">
                You wrote
              </AppText>
            )}
            <LinkedText selectable>{message}</LinkedText>
          </Column>
        ) : null}
      </Column>
    </Card>
  );
}
