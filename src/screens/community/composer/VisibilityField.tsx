import { OptionCards, useFormField } from '@/components/form';

import type { PostForm } from './post-form';

export function VisibilityField({ form, isLocked }: { form: PostForm; isLocked: boolean }) {
  return (
    <OptionCards
      label="Who can see it"
      options={[
        {
          value: 'members',
          label: 'All members',
          description: 'Everyone in the community',
          icon: 'people-outline',
          disabled: isLocked,
        },
        {
          value: 'connections',
          label: 'Connections only',
          description: 'Members you’ve messaged who have also messaged you',
          icon: 'chatbubbles-outline',
        },
      ]}
      privacyNote={
        isLocked
          ? 'A connection has replied, so this post can’t be opened to all members.'
          : 'Photos and replies follow the same setting.'
      }
      {...useFormField(form, 'visibility')}
    />
  );
}
