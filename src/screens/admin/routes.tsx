import { type RoutePaths, Stack } from '@/navigation/stack';

import { AdminGuard } from './AdminGuard';
import { AdminScreen } from './AdminScreen';
import { AuditLogScreen } from './audit-log/AuditLogScreen';
import { CommunitySettingsScreen } from './CommunitySettingsScreen';
import { SuspendMemberScreen } from './members/SuspendMemberScreen';

export type AdminParams = {
  Admin: { section?: 'applicants' | 'reports' | 'members' } | undefined;
  /** With `reportId`, the suspension also resolves the reports about the member. */
  SuspendMember: { memberId: string; reportId?: string };
  AuditLog: undefined;
  CommunitySettings: undefined;
};

export const adminPaths: RoutePaths<AdminParams> = {
  Admin: 'admin',
  SuspendMember: 'admin/members/:memberId/suspend',
  AuditLog: 'admin/audit-log',
  CommunitySettings: 'admin/community',
};

export const adminScreens = (
  <Stack.Group screenLayout={({ children }) => <AdminGuard>{children}</AdminGuard>}>
    <Stack.Screen name="Admin" component={AdminScreen} />
    <Stack.Screen name="SuspendMember" component={SuspendMemberScreen} />
    <Stack.Screen name="AuditLog" component={AuditLogScreen} />
    <Stack.Screen name="CommunitySettings" component={CommunitySettingsScreen} />
  </Stack.Group>
);
