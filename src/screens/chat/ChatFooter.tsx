import { randomUUID } from 'expo-crypto';

import type { ReadOnlyReason, Thread } from '@/api/generated';
import { zMessageText } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FooterBar } from '@/components/Footer';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { MessageComposer } from '@/components/MessageComposer';
import { getFirstName } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';
import { outbox } from '@/stores/outbox';

import { getDraft, saveDraft } from './drafts';

const readOnlyMessages: Record<ReadOnlyReason, (firstName: string) => string> = {
  member_deleted: () => 'This member deleted their account. You can still read your conversation.',
  member_blocked: (firstName) => `You blocked ${firstName}, so neither of you can send messages.`,
  member_unavailable: (firstName) =>
    `You can’t message ${firstName} now. You can still read your conversation.`,
};

export function ChatFooter({ thread: { id: threadId, member, readOnlyReason } }: { thread: Thread }) {
  const firstName = getFirstName(member.name);
  if (readOnlyReason) return <ReadOnlyNotice reason={readOnlyReason} firstName={firstName} />;

  function queueMessage(text: string) {
    return outbox.addEntry({ threadId, text, clientId: randomUUID(), createdAt: new Date().toISOString() });
  }

  return (
    <MessageComposer
      placeholder={`Message ${firstName}`}
      maxLength={zMessageText.maxLength ?? Infinity}
      initialText={getDraft(threadId)}
      onChangeText={(text) => saveDraft(threadId, text)}
      onSend={queueMessage}
    />
  );
}

function ReadOnlyNotice({ reason, firstName }: { reason: ReadOnlyReason; firstName: string }) {
  const { navigate } = useStackNavigation();
  return (
    <FooterBar>
      <Row gap="md">
        <Icon name="lock-closed-outline" color="textMuted" />
        <Column fill>
          <AppText variant="secondary" color="textMuted" maxScale={1.3}>
            {readOnlyMessages[reason](firstName)}
          </AppText>
        </Column>
      </Row>
      {reason === 'member_blocked' && (
        <Button
          compact
          variant="outline"
          label="Manage blocked members"
          onPress={() => navigate('BlockedMembers')}
        />
      )}
    </FooterBar>
  );
}
