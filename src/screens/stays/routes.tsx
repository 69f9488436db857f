import type { StayRole } from '@/api/generated';
import type { RoutePaths } from '@/navigation/stack';

export type StaysParams = {
  Requests: { role?: StayRole } | undefined;
  RequestStatus: { requestId: string };
  RequestForm: { listingId: string; checkIn?: string; checkOut?: string; guests?: number };
  ChangeDates: { requestId: string };
};

export const staysPaths: RoutePaths<StaysParams> = {
  Requests: 'requests',
  RequestStatus: 'requests/:requestId',
  RequestForm: { path: 'listings/:listingId/request', parse: { guests: Number } },
  ChangeDates: 'requests/:requestId/dates',
};

export const staysScreens = <></>;
