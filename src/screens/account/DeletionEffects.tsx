import type { DeletionPreview } from '@/api/generated';
import { Column } from '@/components/Layout';
import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { StayRequestCard } from '@/components/StayRequestCard';
import { formatCount, joinDetails, preventLineBreaks } from '@/lib/format';
import { useViewer } from '@/stores/session';

import { hasBeenAdmitted } from './has-been-admitted';

type PreviewProps = { preview: DeletionPreview };

/** "2 listings · 1 post", without the nouns whose count is zero. */
function formatCounts(countsByNoun: Record<string, number>) {
  return joinDetails(
    ...Object.entries(countsByNoun).map(
      ([noun, count]) => count > 0 && preventLineBreaks(formatCount(count, noun)),
    ),
  );
}

export function DeletionEffects({ preview }: PreviewProps) {
  return (
    <>
      {preview.requests.length > 0 && <CancelledStays preview={preview} />}
      <ErasedData preview={preview} />
      <RetainedData preview={preview} />
    </>
  );
}

function CancelledStays({ preview: { requests } }: PreviewProps) {
  const warning = requests.some((request) => request.inProgress)
    ? 'That includes a stay that’s under way. '
    : '';
  return (
    <Column gap="sm">
      <Notice
        tone="warning"
        icon="calendar-clear-outline"
        title={`${formatCount(requests.length, 'stay')} will be cancelled`}
        message={`${warning}We’ll tell everyone involved.`}
      />
      {requests.map((request) => (
        <StayRequestCard key={request.id} showMember request={request} />
      ))}
    </Column>
  );
}

function ErasedData({ preview }: PreviewProps) {
  const viewer = useViewer();
  const isAdmitted = hasBeenAdmitted(viewer);
  const contentCounts = formatCounts({
    listing: preview.listingCount,
    post: preview.postCount,
    photo: preview.photoCount,
  });
  return (
    <MenuGroup title="What we erase">
      <MenuRow
        destructive
        icon="person-outline"
        label={isAdmitted ? 'Your profile and email' : 'Your application and email'}
        description={viewer.email}
      />
      {contentCounts ? (
        <MenuRow destructive icon="images-outline" label="What you shared" description={contentCounts} />
      ) : null}
      {isAdmitted && (
        <MenuRow
          destructive
          icon="options-outline"
          label="Your activity and settings"
          description="Replies, connections, notifications and passkeys"
        />
      )}
    </MenuGroup>
  );
}

function RetainedData({ preview }: PreviewProps) {
  const isAdmitted = hasBeenAdmitted(useViewer());
  const textCounts = formatCounts({ message: preview.messageCount, review: preview.reviewCount });
  if (!isAdmitted && !preview.keepsAddressHmac) return null;

  return (
    <MenuGroup title="What remains">
      {textCounts ? (
        <MenuRow
          icon="chatbubbles-outline"
          label={textCounts}
          description="They stay, with “Deleted member” in place of your name."
        />
      ) : null}
      {isAdmitted && (
        <MenuRow
          icon="calendar-outline"
          label="The dates and cities of stays"
          description="Your hosts and guests keep these, without your name."
        />
      )}
      {isAdmitted && (
        <MenuRow
          icon="flag-outline"
          label="Any reports"
          description="Admins keep a report by or about you for up to 90 days after deciding on it."
        />
      )}
      {preview.keepsAddressHmac && (
        <MenuRow
          icon="finger-print-outline"
          label="A fingerprint of your email"
          description="It doesn’t reveal the address. If you apply again, it tells the admins that an account with it was suspended."
        />
      )}
    </MenuGroup>
  );
}
