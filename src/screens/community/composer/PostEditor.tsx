import { useFormState, useWatch } from 'react-hook-form';

import { invalidateTags } from '@/api';
import { createPost, type Post, updatePost } from '@/api/generated';
import { FormScreen, FormTextField, useZodForm } from '@/components/form';
import { Header } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/overlay';
import { PhotoField } from '@/components/photo/PhotoField';
import { useClientId } from '@/hooks/use-client-id';
import { usePhotoList } from '@/hooks/use-photo-list';
import { useStackNavigation } from '@/navigation/stack';

import { postKinds } from '../post-kinds';
import { EventFields } from './EventFields';
import { KindField } from './KindField';
import { buildFormValues, buildPostInput, postFormSchema, type PostFormValues } from './post-form';
import { TravelFields } from './TravelFields';
import { VisibilityField } from './VisibilityField';

const MAX_PHOTO_COUNT = 6;

type PostEditorProps = {
  /** With an `id`, the post to edit. Without one, the initial values of a new post. */
  post: Partial<Post>;
  isVisibilityLocked?: boolean;
};

export function PostEditor({ post, isVisibilityLocked = false }: PostEditorProps) {
  const navigation = useStackNavigation();
  const { clientId } = useClientId();
  const form = useZodForm(postFormSchema, buildFormValues(post));
  const { isDirty } = useFormState({ control: form.control });
  const [kind, visibility] = useWatch({ control: form.control, name: ['kind', 'visibility'] });
  const photos = usePhotoList(post.photoKeys ?? [], MAX_PHOTO_COUNT);
  const { label, titleExample, bodyPrompt } = postKinds[kind];
  const isKindFixed = Boolean(post.id && post.place);

  async function savePost(values: PostFormValues) {
    const body = buildPostInput(values, photos.keys);
    if (post.id) {
      await updatePost({ path: { postId: post.id }, body });
      await invalidateTags('post', 'travel');
      navigation.goBack();
      showToast('Changes saved.');
    } else {
      const { data: createdPost } = await createPost({ body: { ...body, clientId } });
      void invalidateTags('post');
      navigation.replace('PostDetail', { postId: createdPost.id });
      showToast(`${label} shared.`);
    }
  }

  return (
    <FormScreen
      form={form}
      header={
        <Header
          back="close"
          title={`${post.id ? 'Edit' : 'New'} ${label.toLowerCase()}`}
          subtitle={visibility === 'members' ? 'For all members' : 'For your connections only'}
        />
      }
      submitLabel={post.id ? 'Save changes' : `Share ${label.toLowerCase()}`}
      disabledReason={photos.unfinishedReason}
      hasUnsavedChanges={isDirty || photos.hasChanges}
      onSubmit={savePost}
    >
      {!isKindFixed && <KindField form={form} />}
      {Boolean(post.attendeeCount) && (
        <Notice message="If you change the time or the city, we’ll tell everyone who’s going." />
      )}
      <FormTextField form={form} name="title" label="Title" placeholder={titleExample} nextField="body" />
      {kind === 'event' && <EventFields form={form} />}
      {kind === 'travel' && <TravelFields form={form} />}
      <FormTextField form={form} name="body" label="Details" placeholder={bodyPrompt} multiline />
      <PhotoField photos={photos} />
      <VisibilityField form={form} isLocked={isVisibilityLocked} />
    </FormScreen>
  );
}
