import type { NotificationType } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/components/tone';

export const notificationIcons: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  request_created: { icon: 'paper-plane', tone: 'blue' },
  request_accepted: { icon: 'checkmark-circle', tone: 'green' },
  request_declined: { icon: 'close-circle', tone: 'rose' },
  request_cancelled: { icon: 'close-circle', tone: 'rose' },
  request_expired: { icon: 'hourglass', tone: 'neutral' },
  request_reminder: { icon: 'time', tone: 'sand' },
  stay_cancelled: { icon: 'close-circle', tone: 'rose' },
  stay_address_changed: { icon: 'location', tone: 'sand' },
  stay_reminder: { icon: 'key', tone: 'green' },
  dates_proposed: { icon: 'calendar', tone: 'sand' },
  dates_accepted: { icon: 'calendar', tone: 'green' },
  dates_declined: { icon: 'calendar', tone: 'rose' },
  review_prompt: { icon: 'star', tone: 'sand' },
  review_received: { icon: 'star', tone: 'sand' },
  post_reply: { icon: 'chatbubble', tone: 'lilac' },
  event_changed: { icon: 'calendar', tone: 'sand' },
  event_cancelled: { icon: 'calendar', tone: 'rose' },
  travel_match: { icon: 'airplane', tone: 'green' },
  host_offer: { icon: 'home', tone: 'green' },
  application_submitted: { icon: 'person-add', tone: 'blue' },
};
