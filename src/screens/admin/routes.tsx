import type { RoutePaths } from '@/navigation/stack';

export type AdminParams = {
  Admin: { section?: 'applicants' | 'reports' | 'members' } | undefined;
  AuditLog: undefined;
  CommunitySettings: undefined;
};

export const adminPaths: RoutePaths<AdminParams> = {
  Admin: 'admin',
  AuditLog: 'admin/audit-log',
  CommunitySettings: 'admin/community',
};

export const adminScreens = <></>;
