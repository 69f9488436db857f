import type { ErrorBody, ErrorCode, MemberSummary, Viewer } from '@/api/generated';

export function buildViewer(overrides: Partial<Viewer> = {}): Viewer {
  return {
    id: 'viewer-id',
    email: 'amara@example.org',
    status: 'approved',
    role: 'member',
    name: 'Amara Okafor',
    bio: '',
    organization: 'Ocean Lab',
    showLocation: true,
    showOrganization: true,
    directoryVisible: true,
    createdAt: '2026-01-15T12:00:00Z',
    community: { name: 'Meridian Fellows', rules: 'Be a good guest.', contactEmail: 'admins@example.org' },
    ...overrides,
  };
}

export function buildMemberSummary(overrides: Partial<MemberSummary> = {}): MemberSummary {
  return { id: 'member-id', name: 'Inês Carvalho', deleted: false, ...overrides };
}

export function buildErrorBody(code: ErrorCode, fields?: Record<string, string>): ErrorBody {
  return { code, message: code, fields };
}
