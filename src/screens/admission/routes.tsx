import { type RoutePaths, Stack } from '@/navigation/stack';
import { AdminGuard } from '@/screens/admin/AdminGuard';

import { RosterImportScreen } from './roster/RosterImportScreen';
import { RosterScreen } from './roster/RosterScreen';

export type AdmissionParams = {
  Roster: undefined;
  RosterImport: undefined;
};

export const admissionPaths: RoutePaths<AdmissionParams> = {
  Roster: 'admin/roster',
  RosterImport: 'admin/roster/import',
};

export const admissionScreens = (
  <Stack.Group screenLayout={({ children }) => <AdminGuard>{children}</AdminGuard>}>
    <Stack.Screen name="Roster" component={RosterScreen} />
    <Stack.Screen name="RosterImport" component={RosterImportScreen} />
  </Stack.Group>
);
