import { defineScreens } from '../support/screens';

defineScreens('account', [
  { name: 'export', member: 'ines', path: '/export-data', states: ['offline'] },
  { name: 'delete', member: 'ines', path: '/delete-account', states: ['loading', 'error', 'offline'] },
  {
    name: 'delete-unconfirmed',
    member: 'ines',
    path: '/delete-account',
    prepare: (page) => page.getByRole('button', { name: 'Delete my account' }).click(),
  },
  { name: 'delete-applicant', member: 'sara', path: '/delete-account' },
  { name: 'delete-suspended', member: 'marcus', path: '/delete-account' },
  { name: 'delete-last-admin', member: 'amara', path: '/delete-account' },
]);
