import type { AuditAction, AuditEntry } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/components/tone';

type Description = { text: string; icon: IconName; tone: Tone };

export function describeAuditEntry({ action, member, targetType }: AuditEntry): Description {
  const name = member?.name || 'a new member';
  const target = targetType && targetType !== 'member' ? `a ${targetType} by ${name}` : name;

  const descriptions: Record<AuditAction, Description> = {
    approve_member: { text: `Approved ${name}`, icon: 'checkmark-circle-outline', tone: 'success' },
    reject_member: { text: `Rejected ${name}`, icon: 'close-circle-outline', tone: 'neutral' },
    suspend_member: { text: `Suspended ${name}`, icon: 'ban-outline', tone: 'error' },
    reinstate_member: { text: `Reinstated ${name}`, icon: 'refresh-outline', tone: 'success' },
    grant_admin: { text: `Made ${name} an admin`, icon: 'shield-checkmark-outline', tone: 'lilac' },
    revoke_admin: { text: `Removed ${name} as an admin`, icon: 'shield-outline', tone: 'lilac' },
    remove_content: { text: `Removed ${target}`, icon: 'trash-outline', tone: 'error' },
    dismiss_report: { text: `Dismissed a report about ${target}`, icon: 'flag-outline', tone: 'neutral' },
    update_community: { text: 'Changed the community settings', icon: 'options-outline', tone: 'info' },
    import_roster: { text: 'Imported a roster', icon: 'list-outline', tone: 'info' },
    remove_roster_entry: { text: 'Removed a roster entry', icon: 'list-outline', tone: 'neutral' },
  };
  return descriptions[action];
}
