import { useMutation } from '@tanstack/react-query';

import { buildApiUrl, buildAuthHeaders } from '@/api';
import type { ExportAccountData } from '@/api/generated';
import { Footer } from '@/components/Footer';
import { PrivacyNote, SubmitButton, SubmitMessages } from '@/components/form';
import { Header } from '@/components/Header';
import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { getToday } from '@/lib/calendar-date';
import { useAdapters } from '@/platform';
import { getSessionToken, refreshViewer, useViewer } from '@/stores/session';

import { hasBeenAdmitted } from './has-been-admitted';

const EXPORT_PATH: ExportAccountData['url'] = '/me/export';
const FAILURE_MESSAGE =
  'The download didn’t finish, so nothing was shared. Check your connection and try again.';

export function ExportDataScreen() {
  const { sharing } = useAdapters();
  const viewer = useViewer();
  const mutation = useMutation({
    mutationFn: () =>
      sharing.shareDownload({
        url: buildApiUrl(EXPORT_PATH),
        headers: buildAuthHeaders(getSessionToken()),
        fileName: `porchlight-export-${getToday()}.zip`,
        mimeType: 'application/zip',
      }),
    // The download bypasses the API client, which is what notices a revoked session.
    onError: () => void refreshViewer(),
  });

  const footer = (
    <Footer>
      <SubmitMessages errorMessage={mutation.isError ? FAILURE_MESSAGE : undefined} />
      <SubmitButton
        label="Export and share"
        icon="share-outline"
        busy={mutation.isPending}
        onPress={() => mutation.mutate()}
      />
    </Footer>
  );
  return (
    <Screen header={<Header back title="Export my data" subtitle="It’s yours to keep" />} footer={footer}>
      <ScrollContent>
        <Notice
          icon="archive-outline"
          title="One ZIP file"
          message="Save it to your phone or send it wherever you like. Your account doesn’t change."
        />
        {hasBeenAdmitted(viewer) ? <MemberContents /> : <ApplicantContents />}
      </ScrollContent>
    </Screen>
  );
}

function MemberContents() {
  return (
    <>
      <MenuGroup title="What’s inside">
        <MenuRow
          icon="person-outline"
          label="Profile and settings"
          description="With your application and devices"
        />
        <MenuRow
          icon="home-outline"
          label="Listings and stays"
          description="With the reviews that you wrote"
        />
        <MenuRow
          icon="chatbubbles-outline"
          label="Messages and posts"
          description="Your own words, and nobody else’s"
        />
        <MenuRow icon="images-outline" label="Photos" description="From your profile, listings and posts" />
      </MenuGroup>
      <PrivacyNote message="If you host, the file holds your exact address. Keep it somewhere private." />
    </>
  );
}

function ApplicantContents() {
  return (
    <MenuGroup title="What’s inside">
      <MenuRow
        icon="document-text-outline"
        label="Your application"
        description="With your name and email address"
      />
      <MenuRow icon="phone-portrait-outline" label="Your devices" description="Where you’re signed in" />
    </MenuGroup>
  );
}
