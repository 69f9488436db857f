import { pickRosterFile } from '../support/roster';
import { defineScreens } from '../support/screens';

const rosterLines = [
  'Email,Name,Organization,Cohort,Phone',
  'nadia@example.org,Nadia Rahman,Delta Health,2026,',
  'felix@example.org,Félix Moreau,Terre Commune,2026,',
  'omar.example.org,Omar Aziz,Qanat,2026,',
  'ines@example.org,Inês Carvalho,Atelier Maré,2019,',
];

defineScreens('admission', [
  {
    name: 'applicants',
    member: 'amara',
    path: '/admin?section=applicants',
    states: ['loading', 'error', 'offline'],
  },
  {
    name: 'applicants-empty',
    member: 'amara',
    path: '/admin?section=applicants',
    async prepare(page) {
      const json = { items: [], totalCount: 0, verifiedCount: 0 };
      await page.route('**/admin/applicants*', (route) => route.fulfill({ json }));
      await page.reload();
      await page.getByText('Nobody is waiting').waitFor();
    },
  },
  { name: 'roster', member: 'amara', path: '/admin/roster', states: ['loading', 'error', 'offline'] },
  {
    name: 'roster-no-results',
    member: 'amara',
    path: '/admin/roster',
    async prepare(page) {
      await page.getByRole('searchbox').fill('Zorro');
      await page.getByText('Nobody matches').waitFor();
    },
  },
  { name: 'import', member: 'amara', path: '/admin/roster/import' },
  {
    name: 'import-preview',
    member: 'amara',
    path: '/admin/roster/import',
    async prepare(page) {
      await pickRosterFile(page, rosterLines);
      await page.getByText('2 people to add').waitFor();
    },
  },
  {
    name: 'import-refused',
    member: 'amara',
    path: '/admin/roster/import',
    async prepare(page) {
      await pickRosterFile(page, rosterLines.slice(1));
      await page.getByText('We can’t find a column').waitFor();
    },
  },
]);
