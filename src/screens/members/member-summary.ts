import type { MemberSummary, Viewer } from '@/api/generated';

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
