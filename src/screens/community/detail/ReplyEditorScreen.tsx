import { invalidateTags } from '@/api';
import { type Reply, type ReplyInput, updateReply } from '@/api/generated';
import { zReplyInput } from '@/api/generated/zod.gen';
import { FormScreen, FormTextField, useZodForm } from '@/components/form';
import { Header } from '@/components/Header';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SkeletonBlock } from '@/components/Skeleton';
import { UnavailableState } from '@/components/UnavailableState';
import { type ScreenProps, useStackNavigation } from '@/navigation/stack';

import { usePostDetail } from '../use-post-detail';

const header = <Header back="close" title="Edit reply" />;

export function ReplyEditorScreen({ route }: ScreenProps<'ReplyEditor'>) {
  const { query } = usePostDetail(route.params.postId);
  const reply = query.items.find(({ id }) => id === route.params.replyId);
  return (
    <QueryScreen query={query} header={header} skeleton={<SkeletonBlock height={140} radius="input" />}>
      {() =>
        reply ? (
          <ReplyForm reply={reply} />
        ) : (
          <Screen header={header}>
            <ScrollContent>
              <UnavailableState message="This reply was deleted." />
            </ScrollContent>
          </Screen>
        )
      }
    </QueryScreen>
  );
}

function ReplyForm({ reply }: { reply: Reply }) {
  const navigation = useStackNavigation();
  const form = useZodForm(zReplyInput, { text: reply.text });

  async function saveReply(body: ReplyInput) {
    await updateReply({ path: { replyId: reply.id }, body });
    await invalidateTags('post');
    navigation.goBack();
  }

  return (
    <FormScreen form={form} header={header} submitLabel="Save changes" onSubmit={saveReply}>
      <FormTextField form={form} name="text" label="Your reply" multiline autoFocus />
    </FormScreen>
  );
}
