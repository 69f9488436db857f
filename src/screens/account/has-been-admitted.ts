import type { Viewer } from '@/api/generated';

/** An applicant who was never admitted has an application and no other record. */
export function hasBeenAdmitted({ status }: Viewer) {
  return status === 'approved' || status === 'suspended';
}
