import { defineScreens } from '../support/screens';

defineScreens('me', [
  { name: 'menu', member: 'amara', path: '/me', states: ['offline'] },
  {
    name: 'sign-out',
    member: 'amara',
    path: '/me',
    prepare: (page) => page.getByRole('button', { name: 'Sign out' }).click(),
  },
  { name: 'appearance', member: 'amara', path: '/appearance' },
  {
    name: 'appearance-high-contrast',
    member: 'amara',
    path: '/appearance',
    prepare: (page) => page.getByRole('radio', { name: 'High contrast' }).click(),
  },
]);
