import { findCachedItem } from '@/api';
import type { DirectoryEntry, ListingSummary, MemberSummary, Post, Viewer } from '@/api/generated';

/** The viewer as they see themselves, hidden fields included. */
export function buildOwnSummary({ id, name, photoKey, organization, place }: Viewer): MemberSummary {
  return { id, name, photoKey, organization, city: place?.city, country: place?.country, deleted: false };
}

/** The viewer as other members see them. */
export function buildPublicSummary(viewer: Viewer): MemberSummary {
  return buildOwnSummary({
    ...viewer,
    organization: viewer.showOrganization ? viewer.organization : '',
    place: viewer.showLocation ? viewer.place : undefined,
  });
}

/** Finds the member in a loaded list, so that their profile has content before its request returns. */
export function findCachedSummary(memberId: string): MemberSummary | undefined {
  return (
    findCachedItem<DirectoryEntry>('listMembers', (entry) => entry.id === memberId)?.member ??
    findCachedItem<Post>('listPosts', (post) => post.author.id === memberId)?.author ??
    findCachedItem<ListingSummary>('listListings', (listing) => listing.host.id === memberId)?.host
  );
}
