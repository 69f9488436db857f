import type { PostInput } from '@/api/generated';

import type { EventSchedule, TravelSchedule } from '../../fixtures/posts';
import type { PictureName } from '../artwork';
import type { ListingKey } from './listings';
import type { MemberHandle } from './members';

export type SeedPost = {
  author: MemberHandle;
  hoursAgo: number;
  content: Partial<PostInput>;
  event?: EventSchedule;
  travel?: TravelSchedule;
  pictures?: PictureName[];
  replies?: [MemberHandle, string][];
  attendees?: MemberHandle[];
  offers?: [ListingKey, string][];
  isCancelled?: boolean;
};

export const seedPosts = {
  lisbonDinner: {
    author: 'ines',
    hoursAgo: 2,
    event: { city: 'Lisbon, Portugal', day: 13, startTime: '19:00' },
    content: {
      title: 'Fellows’ dinner in Alfama',
      body: 'So many of you are in town for the ocean summit that I’ve borrowed my neighbour’s terrace. I’m cooking the rice. Bring something to drink and a warm layer.',
    },
    pictures: ['dinner-1', 'city-lisbon', 'gathering-1'],
    attendees: ['ines', 'rui', 'beatriz', 'ingrid', 'jose', 'tiago', 'femke', 'oliver', 'chloe'],
    replies: [
      ['rui', 'I’ll bring clams from the morning market.'],
      ['ingrid', 'My panel ends at half past six, so I may be a little late. Save me a plate!'],
      ['ines', 'Of course. Tram 28 stops two minutes from the door.'],
      ['amara', 'I land the day before, so put me to work in the kitchen.'],
    ],
  },
  lisbonWorkshop: {
    author: 'amara',
    hoursAgo: 7,
    travel: { city: 'Lisbon, Portugal', fromDay: 82, toDay: 87 },
    content: {
      title: 'Back for the water utilities workshop',
      body: 'Mornings are booked, afternoons are free. I’d love to see the coast this time.',
    },
    replies: [['beatriz', 'Come on the radio show while you’re here!']],
    offers: [
      ['cascaisRoom', 'If it’s the coast you want, stay with us. The train gets you to town in 40 minutes.'],
    ],
  },
  translatorQuestion: {
    author: 'kwame',
    hoursAgo: 11,
    content: {
      kind: 'question',
      title: 'Who knows a good technical translator for French?',
      body: 'We’re taking our microgrid training to Togo and Benin. It’s about 60 pages, heavy on diagrams.',
    },
    replies: [
      ['chloe', 'My friend Awa did our food safety manuals and was wonderful. I’ll introduce you.'],
      ['youssef', 'Have an electrician read it before you print. We learned that the hard way.'],
      ['kwame', 'Thank you both. This is why I ask here first.'],
    ],
  },
  programmeLeadRole: {
    author: 'femke',
    hoursAgo: 26,
    content: {
      kind: 'opportunity',
      title: 'We’re hiring a coastal programme lead',
      body: 'Delta Futures needs someone to run our work with five river cities. It’s four days a week, from anywhere in Europe or Africa.\n\nThe details are at example.org/careers, and I’m happy to talk first.',
    },
    replies: [['wanjiru', 'Sent this to two people who would be perfect.']],
  },
  retreatPhotos: {
    author: 'ingrid',
    hoursAgo: 33,
    content: {
      title: 'Photos from the cohort retreat',
      body: 'Eleven of us, one cabin and not a drop of rain. In Bergen! Thank you to everyone who carried a pot up that hill.',
    },
    pictures: ['hike-1', 'house-front-3', 'gathering-2', 'dinner-2', 'terrace-2', 'bedroom-6'],
    replies: [
      ['tom', 'My knees have almost forgiven you.'],
      ['layla', 'صور رائعة! أتمنى أن أنضم إليكم في المرة القادمة.'],
    ],
  },
  nairobiFieldVisit: {
    author: 'thandi',
    hoursAgo: 50,
    travel: { city: 'Nairobi, Kenya', fromDay: 47, toDay: 51 },
    content: {
      title: 'Visiting code clubs in Nairobi',
      body: 'Three schools in four days. I’m still looking for somewhere to stay.',
    },
    pictures: ['city-nairobi'],
    replies: [['wanjiru', 'Lunch is on me on whichever day you’re in Westlands.']],
  },
  movingNews: {
    author: 'daniel',
    hoursAgo: 60,
    content: {
      visibility: 'connections',
      title: 'Some news, before it’s official',
      body: 'I’m handing over the lab in the summer and taking six months off. The attic stays open to all of you.',
    },
    replies: [['amara', 'Well earned, Daniel. Start in Nairobi.']],
  },
  nairobiForum: {
    author: 'maria',
    hoursAgo: 75,
    travel: { city: 'Nairobi, Kenya', fromDay: 50, toDay: 53 },
    content: { title: 'Speaking at the open budgets forum', body: 'Anyone around for coffee?' },
  },
  tokyoWalk: {
    author: 'yuki',
    hoursAgo: 100,
    event: { city: 'Tokyo, Japan', day: 72, startTime: '10:00', endTime: '13:00' },
    content: {
      title: 'A slow walk through Yanaka',
      body: 'We meet at the west exit of Nippori station and end, as always, with noodles.',
    },
    attendees: ['yuki', 'amara', 'minjun', 'linh'],
  },
  lisbonResearch: {
    author: 'mateo',
    hoursAgo: 120,
    travel: { city: 'Lisbon, Portugal', fromDay: 85, toDay: 92 },
    content: {
      title: 'A week of counting pedestrians',
      body: 'It’s more fun than it sounds. Join me for an hour.',
    },
  },
  pumpMilestone: {
    author: 'amara',
    hoursAgo: 150,
    content: {
      title: 'Our hundredth water point is running',
      body: 'The idea began at a fellows’ dinner six years ago. We celebrated the only way we know.',
    },
    pictures: ['city-nairobi', 'dinner-2'],
    replies: [
      ['priya', 'A hundred! I remember the napkin you drew it on.'],
      ['maria', '¡Felicidades, Amara! What a team.'],
    ],
  },
  berlinTalk: {
    author: 'daniel',
    hoursAgo: 200,
    event: { city: 'Berlin, Germany', day: 41, startTime: '18:30' },
    content: { title: 'Lightning talks at the lab' },
    attendees: ['amara', 'lucja'],
    isCancelled: true,
  },
  researchGrants: {
    author: 'anders',
    hoursAgo: 240,
    content: {
      kind: 'opportunity',
      title: 'Small grants for projects between fellows',
      body: 'Up to €8,000 for two or more fellows in different countries. The form is one page, I promise.',
    },
  },
  amsterdamPicnic: {
    author: 'femke',
    hoursAgo: 480,
    event: { city: 'Amsterdam, Netherlands', day: -8, startTime: '14:00' },
    content: { title: 'Canal ride for the new cohort', body: 'The boat takes twelve. Blankets provided.' },
    pictures: ['city-amsterdam'],
    attendees: ['femke', 'giulia', 'linh', 'tom', 'daniel'],
  },
} satisfies Record<string, SeedPost>;

export type PostKey = keyof typeof seedPosts;
