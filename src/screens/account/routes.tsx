import type { RoutePaths } from '@/navigation/stack';

export type AccountParams = {
  ExportData: undefined;
  DeleteAccount: undefined;
};

export const accountPaths: RoutePaths<AccountParams> = {
  ExportData: 'export-data',
  DeleteAccount: 'delete-account',
};

export const accountScreens = <></>;
