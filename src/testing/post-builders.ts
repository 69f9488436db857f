import type { Place, Post, PostDetail, Reply } from '@/api/generated';

import { buildMemberSummary } from './builders';

export const berlin: Place = {
  id: 2950159,
  label: 'Berlin, Germany',
  city: 'Berlin',
  country: 'Germany',
  countryCode: 'DE',
  lat: 52.524,
  lng: 13.411,
  timeZone: 'Europe/Berlin',
};

export const viewerSummary = buildMemberSummary({ id: 'viewer-id', name: 'Amara Okafor' });

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: 'post-id',
    author: buildMemberSummary(),
    kind: 'post',
    title: 'Notes from the reunion',
    body: '',
    photoKeys: [],
    visibility: 'members',
    ended: false,
    cancelled: false,
    replyCount: 0,
    attendeeCount: 0,
    attending: false,
    createdAt: '2027-01-05T12:00:00Z',
    ...overrides,
  };
}

/** "Summer dinner" in Berlin on 2099-07-10 at 19:00. */
export function buildEvent(overrides: Partial<Post> = {}) {
  return {
    ...buildPost({ kind: 'event', title: 'Summer dinner', ...overrides }),
    place: berlin,
    eventStart: '2099-07-10T17:00:00Z',
    eventStartLocal: '2099-07-10T19:00',
  };
}

/** A trip to Berlin from 2099-05-03 to 2099-05-07. */
export function buildTravelPlan(overrides: Partial<Post> = {}) {
  return {
    ...buildPost({ kind: 'travel', title: 'Visiting Berlin', ...overrides }),
    place: berlin,
    travelFrom: '2099-05-03',
    travelTo: '2099-05-07',
  };
}

export function buildReply(overrides: Partial<Reply> = {}): Reply {
  const author = buildMemberSummary();
  return { id: 'reply-id', author, text: 'Count me in.', createdAt: '2027-01-05T13:00:00Z', ...overrides };
}

export function buildPostDetail(post: Post, overrides: Partial<PostDetail> = {}): PostDetail {
  return { post, replies: { items: [] }, attendees: [], visibilityLocked: false, ...overrides };
}
