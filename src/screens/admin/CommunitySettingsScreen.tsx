import { invalidateTags } from '@/api';
import { type CommunityInput, updateCommunity } from '@/api/generated';
import { zCommunityInput } from '@/api/generated/zod.gen';
import { FormScreen, FormTextField, useZodForm } from '@/components/form';
import { Header } from '@/components/Header';
import { showToast } from '@/components/overlay';
import { useStackNavigation } from '@/navigation/stack';
import { setViewer, useViewer } from '@/stores/session';

export function CommunitySettingsScreen() {
  const navigation = useStackNavigation();
  const viewer = useViewer();
  const form = useZodForm(
    zCommunityInput,
    { contactEmail: '', ...viewer.community },
    { contactEmail: 'Enter an address such as admins@example.org.' },
  );

  async function saveCommunity(body: CommunityInput) {
    const { data: community } = await updateCommunity({ body });
    setViewer({ ...viewer, community });
    void invalidateTags('moderation');
    showToast('Community settings saved');
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      header={<Header back title="Community settings" subtitle="Applicants see these too" />}
      submitLabel="Save"
      onSubmit={saveCommunity}
    >
      <FormTextField form={form} name="name" label="Name" autoCapitalize="words" nextField="contactEmail" />
      <FormTextField
        form={form}
        name="contactEmail"
        label="Contact address"
        hint="Optional. It’s how a suspended member or a rejected applicant reaches you."
        placeholder="admins@example.org"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        nextField="rules"
      />
      <FormTextField
        form={form}
        name="rules"
        label="Rules"
        hint="One rule per line. Applicants must accept them."
        minLines={9}
        multiline
      />
    </FormScreen>
  );
}
