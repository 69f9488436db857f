import { View } from 'react-native';

import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { showActionSheet } from '@/components/overlay';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { formatCount } from '@/lib/format';
import type { ScreenProps } from '@/navigation/stack';
import { ApplicantList } from '@/screens/admission/ApplicantList';
import { useApplicantCount } from '@/screens/admission/use-applicants';
import { useViewer } from '@/stores/session';
import { createStyles } from '@/theme';

import { MemberList } from './members/MemberList';
import { ReportList } from './reports/ReportList';
import { useLiveReportCount } from './reports/use-report-groups';

const sections = ['applicants', 'reports', 'members'] as const;

export function AdminScreen({ navigation, route }: ScreenProps<'Admin'>) {
  const styles = useStyles();
  const { community } = useViewer();
  // A deep link may name an unknown section.
  const section = sections.find((name) => name === route.params?.section) ?? 'applicants';
  const applicantCount = useApplicantCount();
  const reportCount = useLiveReportCount();

  function getSubtitle() {
    if (section === 'applicants' && applicantCount) {
      return `${formatCount(applicantCount, 'applicant is', 'applicants are')} waiting`;
    }
    if (section === 'reports' && reportCount) return `${formatCount(reportCount, 'item')} to review`;
    return community.name;
  }

  function showMenu() {
    showActionSheet(
      [
        { label: 'Roster', icon: 'list-outline', onPress: () => navigation.navigate('Roster') },
        { label: 'Audit log', icon: 'time-outline', onPress: () => navigation.navigate('AuditLog') },
        {
          label: 'Community settings',
          icon: 'options-outline',
          onPress: () => navigation.navigate('CommunitySettings'),
        },
      ],
      'Admin tools',
    );
  }

  const menuButton = <IconButton icon="settings-outline" label="Admin tools" onPress={showMenu} />;
  return (
    <Screen header={<Header back title="Admin" subtitle={getSubtitle()} trailing={menuButton} />}>
      <View style={styles.sections}>
        <SegmentedControl
          label="Admin sections"
          options={[
            { value: 'applicants', label: 'Applicants', badgeCount: applicantCount },
            { value: 'reports', label: 'Reports', badgeCount: reportCount },
            { value: 'members', label: 'Members' },
          ]}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      </View>
      {section === 'applicants' && <ApplicantList />}
      {section === 'reports' && <ReportList />}
      {section === 'members' && <MemberList />}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  sections: { paddingTop: spacing.md, paddingBottom: spacing.xs, paddingHorizontal: spacing.gutter },
}));
