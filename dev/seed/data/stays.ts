import type { StayRole } from '@/api/generated';

import type { ListingKey } from './listings';
import type { MemberHandle } from './members';

/** Days are offsets from today. A stay without a decision stays pending or expires. */
export type SeedStay = {
  guest: MemberHandle;
  listing: ListingKey;
  requestDay: number;
  checkInDay: number;
  checkOutDay: number;
  guests?: number;
  message: string;
  decision?: { action: 'accept' | 'decline'; note?: string };
  cancellation?: { actor: StayRole; note?: string };
  proposal?: { actor: StayRole; checkInDay: number; checkOutDay: number };
};

/** Amara has a request in every status as a guest, and several to answer as a host. */
export const featuredStays: SeedStay[] = [
  {
    guest: 'amara',
    listing: 'alfamaRoom',
    requestDay: -4,
    checkInDay: 12,
    checkOutDay: 15,
    message:
      'Hi Inês! I’m speaking at the ocean summit and would love to stay with a fellow instead of in a hotel.',
    decision: { action: 'accept', note: 'Wonderful! I’ll cook on your first night.' },
  },
  {
    guest: 'amara',
    listing: 'yanakaRoom',
    requestDay: -1,
    checkInDay: 70,
    checkOutDay: 74,
    message: 'Hello Yuki! It’s my first time in Tokyo. I’ll be in workshops by day and I’m a quiet guest.',
  },
  {
    guest: 'amara',
    listing: 'berlinAttic',
    requestDay: -9,
    checkInDay: 40,
    checkOutDay: 43,
    guests: 2,
    message: 'Daniel, my sister and I are finally coming to Berlin. Is the attic free?',
    decision: { action: 'accept' },
    proposal: { actor: 'host', checkInDay: 41, checkOutDay: 45 },
  },
  {
    guest: 'amara',
    listing: 'hackneyRoom',
    requestDay: -14,
    checkInDay: 20,
    checkOutDay: 22,
    message: 'Hi Tom, I have two days of meetings near Hackney. Could I take the spare room?',
    decision: { action: 'decline', note: 'So sorry, my parents are visiting that week. Any other time!' },
  },
  {
    guest: 'amara',
    listing: 'coyoacanHouse',
    requestDay: -25,
    checkInDay: 30,
    checkOutDay: 34,
    message: 'Hola Mateo! I’d love to see your project in person and stay a few nights.',
    decision: { action: 'accept' },
    cancellation: { actor: 'guest', note: 'The site visit has moved to next year. Thank you all the same.' },
  },
  {
    guest: 'amara',
    listing: 'marseilleRoom',
    requestDay: -20,
    checkInDay: 16,
    checkOutDay: 18,
    message: 'Bonjour Chloé! I’m passing through on my way back from Lisbon. Two nights would be lovely.',
  },
  {
    guest: 'amara',
    listing: 'capeTownTerrace',
    requestDay: -24,
    checkInDay: -7,
    checkOutDay: -3,
    message: 'Thandi! I’m in Cape Town for the water forum. May I stay with you?',
    decision: { action: 'accept', note: 'Of course. Bring walking shoes.' },
  },
  {
    guest: 'priya',
    listing: 'nairobiRoom',
    requestDay: -1,
    checkInDay: 24,
    checkOutDay: 28,
    message:
      'Hi Amara! I’m visiting two clinics in Nairobi and would much rather stay with you than in a hotel. I’m out from eight to six.',
  },
  {
    guest: 'tom',
    listing: 'nairobiRoom',
    requestDay: -3,
    checkInDay: 35,
    checkOutDay: 38,
    guests: 2,
    message: 'Hello Amara, my partner and I have three nights in Nairobi before we head to the coast.',
  },
  {
    guest: 'mateo',
    listing: 'nairobiRoom',
    requestDay: -2,
    checkInDay: 34,
    checkOutDay: 37,
    message: 'Amara, the mobility workshop is confirmed! Could I stay for its three nights?',
    decision: { action: 'accept', note: 'Karibu! The room is yours.' },
  },
  {
    guest: 'kwame',
    listing: 'nairobiRoom',
    requestDay: -12,
    checkInDay: -1,
    checkOutDay: 3,
    message: 'I’m meeting suppliers in Nairobi for a few days. I’ll bring chocolate from Accra.',
    decision: { action: 'accept' },
  },
  {
    guest: 'daniel',
    listing: 'alfamaRoom',
    requestDay: -1,
    checkInDay: 20,
    checkOutDay: 23,
    message: 'Olá Inês! I have a long weekend free and have never seen Lisbon. Would you have me?',
  },
  {
    guest: 'ines',
    listing: 'berlinAttic',
    requestDay: -6,
    checkInDay: 50,
    checkOutDay: 53,
    message: 'Hi Daniel, I’m examining a thesis in Berlin and would love to catch up properly.',
    decision: { action: 'accept' },
  },
  {
    guest: 'jose',
    listing: 'berlinAttic',
    requestDay: -2,
    checkInDay: 18,
    checkOutDay: 21,
    message: 'Hello Daniel! We met at the autumn retreat. I’m in Berlin for a trade fair.',
  },
];

/** The guests of each listing's earlier stays, latest first. */
export const pastGuests: [ListingKey, MemberHandle[]][] = [
  ['alfamaRoom', ['priya', 'tom', 'yuki', 'mateo', 'lucja', 'kwame']],
  ['nairobiRoom', ['daniel', 'ines', 'femke', 'oliver', 'farah']],
  ['berlinAttic', ['lucja', 'amara', 'elif', 'anders']],
  ['gracaHouse', ['camila', 'minjun', 'noa']],
  ['estrelaFlat', ['chloe', 'jose', 'maria']],
  ['coyoacanHouse', ['maya', 'ines', 'camila']],
  ['hackneyRoom', ['ingrid', 'amara']],
  ['yanakaRoom', ['minjun', 'daniel', 'oliver']],
  ['cascaisRoom', ['anders', 'layla']],
  ['sintraCabin', ['femke', 'elif']],
  ['canalFlat', ['thandi', 'rui']],
  ['bandraRoom', ['farah']],
  ['capeTownTerrace', ['kwame']],
  ['marrakeshRoof', ['beatriz']],
  ['fjordCabin', ['tiago']],
  ['brooklynCouch', ['youssef']],
];

export const pastMessages = [
  'Hello! I’m in town for a conference and would love to stay with a fellow.',
  'I’m passing through for a few days of fieldwork. I’m tidy, and I like to cook.',
  'We have friends in common from the fellowship, and they all say I should stay with you.',
];
