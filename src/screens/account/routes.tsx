import { type RoutePaths, Stack } from '@/navigation/stack';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ExportDataScreen } from './ExportDataScreen';

export type AccountParams = {
  ExportData: undefined;
  DeleteAccount: undefined;
};

export const accountPaths: RoutePaths<AccountParams> = {
  ExportData: 'export-data',
  DeleteAccount: 'delete-account',
};

export const accountScreens = (
  <>
    <Stack.Screen name="ExportData" component={ExportDataScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
