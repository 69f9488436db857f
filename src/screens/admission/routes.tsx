import type { RoutePaths } from '@/navigation/stack';

export type AdmissionParams = {
  Roster: undefined;
};

export const admissionPaths: RoutePaths<AdmissionParams> = {
  Roster: 'admin/roster',
};

export const admissionScreens = <></>;
