import { defineScreens } from '../support/screens';
import { buildPostPath } from '../support/seed-posts';

defineScreens('travel', [
  { name: 'offer-received', member: 'amara', path: buildPostPath('lisbonWorkshop') },
  {
    name: 'matches',
    member: 'amara',
    path: buildPostPath('lisbonWorkshop'),
    prepare: (page) => page.getByText('Open on your dates').evaluate((element) => element.scrollIntoView()),
  },
  { name: 'offer-prompt', member: 'amara', path: buildPostPath('nairobiForum') },
  { name: 'offer-sent', member: 'rui', path: buildPostPath('lisbonWorkshop') },
  {
    name: 'offer-form',
    member: 'ines',
    path: buildPostPath('lisbonWorkshop', '/posts/:postId/offer'),
    states: ['loading', 'error', 'offline', 'unavailable'],
  },
  { name: 'offer-form-empty', member: 'ines', path: buildPostPath('nairobiForum', '/posts/:postId/offer') },
]);
