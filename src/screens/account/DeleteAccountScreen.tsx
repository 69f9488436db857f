import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { uncachedQueryOptions } from '@/api';
import { deleteAccount, type DeletionInput, type DeletionPreview } from '@/api/generated';
import { getDeletionPreviewOptions } from '@/api/generated/@tanstack/react-query.gen';
import { zDeletionInput } from '@/api/generated/zod.gen';
import { EmptyState } from '@/components/EmptyState';
import { FormScreen, FormTextField, useZodForm } from '@/components/form';
import { Header } from '@/components/Header';
import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { showToast } from '@/components/overlay';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SkeletonMenuGroup } from '@/components/Skeleton';
import { useStackNavigation } from '@/navigation/stack';
import { useAdapters } from '@/platform';
import { clearSession } from '@/stores/session';

import { DeletionEffects } from './DeletionEffects';

const header = <Header back title="Delete account" subtitle="This can’t be undone" />;

const skeleton = (
  <>
    <SkeletonMenuGroup rowCount={3} />
    <SkeletonMenuGroup rowCount={3} />{' '}
  </>
);

export function DeleteAccountScreen() {
  // The preview refetches on each return, because the member may have appointed an admin or cancelled a stay.
  const query = useQuery({
    ...getDeletionPreviewOptions(),
    ...uncachedQueryOptions,
    enabled: useIsFocused(),
  });
  return (
    <QueryScreen query={query} header={header} skeleton={skeleton}>
      {(preview) => (preview.needsSuccessor ? <SuccessorPrompt /> : <DeletionForm preview={preview} />)}
    </QueryScreen>
  );
}

function SuccessorPrompt() {
  const navigation = useStackNavigation();
  return (
    <Screen header={header}>
      <ScrollContent>
        <EmptyState
          icon="key-outline"
          tone="warning"
          title="Choose another admin first"
          message="You’re the only admin, and the community needs one. Give another member the role, then come back here."
          action={{
            label: 'Go to members',
            onPress: () => navigation.navigate('Admin', { section: 'members' }),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}

function DeletionForm({ preview }: { preview: DeletionPreview }) {
  const navigation = useStackNavigation();
  const adapters = useAdapters();
  const form = useZodForm(
    zDeletionInput,
    { confirmation: '' },
    { confirmation: 'Type DELETE in capital letters.' },
  );

  async function submitDeletion(body: DeletionInput) {
    await deleteAccount({ body });
    await clearSession(adapters);
    showToast('Your account is deleted');
  }

  return (
    <FormScreen
      form={form}
      header={header}
      submitLabel="Delete my account"
      submitVariant="dangerFilled"
      hasUnsavedChanges={false}
      onSubmit={submitDeletion}
    >
      <DeletionEffects preview={preview} />
      <MenuGroup>
        <MenuRow
          icon="download-outline"
          label="Export my data first"
          onPress={() => navigation.navigate('ExportData')}
        />
      </MenuGroup>
      <FormTextField
        form={form}
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
