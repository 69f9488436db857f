import { Chip } from '@/components/Chip';

import type { useAttendance } from './use-attendance';

export function AttendanceChip({ attendance }: { attendance: ReturnType<typeof useAttendance> }) {
  return (
    <Chip
      role="checkbox"
      label="I’m going"
      icon={attendance.isAttending ? 'checkmark-circle' : 'checkmark'}
      selected={attendance.isAttending}
      onPress={attendance.toggleAttendance}
    />
  );
}
