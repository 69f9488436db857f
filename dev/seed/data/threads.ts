import type { MemberHandle } from './members';

/** `[sender, hoursAgo, text]` */
type SeedMessage = [MemberHandle, number, string];

/** The member who did not send the last message has read it, unless `isUnread` is set. */
export type SeedThread = {
  members: [MemberHandle, MemberHandle];
  messages: SeedMessage[];
  isUnread?: boolean;
};

/** Each thread ends after its members' latest stay request. */
export const seedThreads: SeedThread[] = [
  {
    members: ['amara', 'ines'],
    isUnread: true,
    messages: [
      ['amara', 92, 'Thank you for saying yes! Can I bring you anything from Nairobi?'],
      ['ines', 91.6, 'Just yourself. Although I never say no to tea.'],
      ['ines', 26, 'The metro map, in case it helps: https://example.org/lisbon-metro'],
      ['ines', 0.9, 'What time does your flight land?'],
      ['amara', 0.6, 'Just after three. I’ll take the metro.'],
      ['ines', 0.2, 'Perfect. I’m at the studio until six.'],
      ['ines', 0.17, 'The key is with the café downstairs. Ask for Dona Lurdes.'],
    ],
  },
  {
    members: ['amara', 'kwame'],
    isUnread: true,
    messages: [
      ['kwame', 27, 'Landed! The chocolate survived the flight.'],
      ['amara', 26.9, 'Karibu! Ring twice. The dog is loud but harmless.'],
      ['kwame', 1.5, 'My meetings finish early. Shall I cook tonight?'],
    ],
  },
  {
    members: ['amara', 'mateo'],
    messages: [
      ['mateo', 44, 'Gracias, Amara! Is there a good market near you?'],
      ['amara', 43, 'Ten minutes on foot. It’s best before nine.'],
      ['mateo', 4, 'A few of us from the workshop are walking in Karura Forest that weekend. Join us?'],
      ['amara', 3.2, 'Count me in for Saturday.'],
    ],
  },
  {
    members: ['amara', 'thandi'],
    messages: [
      ['thandi', 170, 'I’m outside arrivals, in the yellow jacket.'],
      ['amara', 169.9, 'I see you!'],
      ['amara', 73, 'Thank you again for having me. The spare key is on the kitchen table.'],
      ['thandi', 72, 'Safe travels home. The terrace misses you already.'],
    ],
  },
  {
    members: ['amara', 'daniel'],
    messages: [
      ['daniel', 200, 'The attic is all yours. Does your sister like sourdough?'],
      ['amara', 198, 'She may never leave.'],
      ['daniel', 30, 'A work trip might move. I’ll suggest new dates if it does.'],
    ],
  },
  {
    members: ['amara', 'femke'],
    messages: [
      ['femke', 290, 'Could I quote your borehole figures in our flood report?'],
      ['amara', 286, 'Please do. I’ll send this year’s numbers too.'],
      ['femke', 285.9, 'You’re a star ⭐'],
    ],
  },
  {
    members: ['ines', 'daniel'],
    isUnread: true,
    messages: [
      ['ines', 140, 'Berlin at last! Is it too early in the year for a lake?'],
      ['daniel', 139, 'It’s never too early. Bring a hat.'],
      ['daniel', 5, 'I’ve sent a request for Lisbon too. No pressure if that weekend is busy.'],
    ],
  },
  {
    members: ['ines', 'rui'],
    messages: [
      ['rui', 52, 'Do you still have the folding chairs?'],
      ['ines', 50, 'Six of them. Come by any evening.'],
    ],
  },
];
