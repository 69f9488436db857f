import { findPlace, uploadPhoto } from '../fixtures/listings';
import type { MemberSession } from '../fixtures/members';
import { saveProfile } from '../fixtures/profiles';
import type { SeedSessions } from './accounts';
import { renderAvatar } from './artwork';
import { type MemberHandle, seedMembers } from './data/members';

async function seedProfile(handle: MemberHandle, member: MemberSession) {
  const seed = seedMembers[handle];
  await saveProfile(member, {
    name: seed.name,
    bio: seed.bio,
    organization: seed.organization,
    linkedinUrl: seed.linkedinUrl,
    photoKey: seed.hasPhoto ? await uploadPhoto(member, await renderAvatar(handle)) : undefined,
    placeId: seed.city ? (await findPlace(member, seed.city)).id : undefined,
    showLocation: seed.showLocation ?? true,
    showOrganization: seed.showOrganization ?? true,
    directoryVisible: seed.directoryVisible ?? true,
  });
}

/** Fills the profile of every member whose application was approved. */
export async function seedProfiles(sessions: SeedSessions) {
  const handles = (Object.keys(seedMembers) as MemberHandle[]).filter(
    (handle) => !['pending', 'rejected'].includes(seedMembers[handle].status),
  );
  await Promise.all(handles.map((handle) => seedProfile(handle, sessions[handle])));
}
