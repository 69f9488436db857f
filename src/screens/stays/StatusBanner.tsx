import type { StayRequestSummary } from '@/api/generated';
import { Notice } from '@/components/Notice';
import { statusAppearances } from '@/components/stay-status';
import type { CachedStayRequest } from '@/hooks/use-stay-request';
import { formatDate, preventLineBreaks } from '@/lib/format';
import { getShortName } from '@/lib/stay-format';

/** The timeline is absent while the screen shows a list's summary. */
type BannerRequest = StayRequestSummary & Partial<Pick<CachedStayRequest, 'timeline'>>;

function describeCancellation({ role, timeline }: BannerRequest, name: string) {
  const actor = timeline?.at(-1)?.actor;
  if (!actor) return 'This stay can no longer go ahead.';
  return actor === role
    ? `You cancelled, and we let ${name} know.`
    : `${name} cancelled, so this stay is off.`;
}

function describeStatus(request: BannerRequest) {
  const name = getShortName(request.otherMember);
  const checkIn = preventLineBreaks(formatDate(request.checkIn, 'weekday'));
  const checkOut = preventLineBreaks(formatDate(request.checkOut, 'weekday'));
  const isGuest = request.role === 'guest';

  switch (request.status) {
    case 'pending':
      return isGuest
        ? `We’ll let you know as soon as ${name} answers.`
        : `${name} would like to stay with you.`;
    case 'accepted':
      if (request.inProgress) {
        return isGuest
          ? `You’re staying with ${name} until ${checkOut}.`
          : `${name} is with you until ${checkOut}.`;
      }
      return isGuest ? `${name} is expecting you on ${checkIn}.` : `${name} arrives on ${checkIn}.`;
    case 'declined':
      return isGuest
        ? `${name} can’t host you this time.`
        : `We let ${name} know that you can’t host this time.`;
    case 'cancelled':
      return describeCancellation(request, name);
    case 'expired':
      return 'This request wasn’t answered in time.';
    case 'completed':
      return isGuest ? `We hope you felt at home with ${name}.` : `Thank you for hosting ${name}.`;
  }
}

export function StatusBanner({ request }: { request: BannerRequest }) {
  const { label, icon, tone } = statusAppearances[request.status];
  return (
    <>
      <Notice title={label} icon={icon} tone={tone} message={describeStatus(request)} />
      {request.hasConflict && (
        <Notice
          tone="error"
          message="Some of these nights are no longer available. You can suggest other dates."
        />
      )}
    </>
  );
}
