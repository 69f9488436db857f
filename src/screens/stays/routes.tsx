import type { StayRole } from '@/api/generated';
import { type RoutePaths, Stack } from '@/navigation/stack';

import { ChangeDatesScreen } from './ChangeDatesScreen';
import { RequestFormScreen } from './RequestFormScreen';
import { RequestsScreen } from './RequestsScreen';
import { RequestStatusScreen } from './RequestStatusScreen';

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

export const staysScreens = (
  <>
    <Stack.Screen name="Requests" component={RequestsScreen} />
    <Stack.Screen name="RequestStatus" component={RequestStatusScreen} />
    <Stack.Screen name="RequestForm" component={RequestFormScreen} />
    <Stack.Screen name="ChangeDates" component={ChangeDatesScreen} />
  </>
);
