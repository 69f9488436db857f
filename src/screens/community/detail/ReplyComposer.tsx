import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { invalidateTags, useIsOnline } from '@/api';
import { createReplyMutation } from '@/api/generated/@tanstack/react-query.gen';
import { zReplyText } from '@/api/generated/zod.gen';
import { MessageComposer } from '@/components/MessageComposer';
import { useClientId } from '@/hooks/use-client-id';
import { useDiscardGuard } from '@/hooks/use-discard-guard';

export function ReplyComposer({ postId, onSent }: { postId: string; onSent: () => void }) {
  const isOnline = useIsOnline();
  const { clientId, renewClientId } = useClientId();
  const [hasDraft, setHasDraft] = useState(false);
  // The composer empties when it sends, and restores the text if that fails.
  const creation = useMutation(createReplyMutation());
  const { runSave } = useDiscardGuard(hasDraft || creation.isPending);

  async function sendReply(text: string) {
    await runSave(() => creation.mutateAsync({ path: { postId }, body: { clientId, text } }));
    renewClientId();
    await invalidateTags('post');
    onSent();
  }

  return (
    <MessageComposer
      placeholder="Write a reply"
      sendLabel="Send reply"
      maxLength={zReplyText.maxLength ?? Infinity}
      disabledReason={isOnline ? undefined : 'You can send a reply once you’re back online.'}
      onChangeText={(text) => setHasDraft(text.trim() !== '')}
      onSend={sendReply}
    />
  );
}
