import type { ListingKey } from './listings';
import type { MemberHandle } from './members';

export type SeedReview = [rating: number, text: string];

/** The reviews of completed stays, by the stay's listing and guest. */
type ReviewsByStay = Partial<Record<ListingKey, Partial<Record<MemberHandle, SeedReview>>>>;

export const reviewsByGuests: ReviewsByStay = {
  alfamaRoom: {
    priya: [
      5,
      'Felt at home within an hour. Inês drew me a map of viewpoints on a napkin, and I still have it.',
    ],
    tom: [5, 'You wake up to the river and the sound of the tram. Pack light, because the stairs are real.'],
    yuki: [
      5,
      'I came for a conference and remember only the dinners. A calm, generous host and a beautiful room.',
    ],
    mateo: [
      5,
      'Inês can tell you the history of every tile on her street. Best walking tour I have ever had.',
    ],
    lucja: [
      4,
      'Lovely room and lovelier company. Fado drifts up until late, so bring earplugs if you sleep lightly.',
    ],
    kwame: [5, 'My flight landed at midnight and there was soup waiting. That says everything.'],
  },
  nairobiRoom: {
    daniel: [
      5,
      'Tea on the veranda every morning, with the old dog on my feet. Amara introduced me to half the people I had come to meet.',
    ],
    ines: [
      5,
      'The garden is full of birds and the house is full of stories. I stayed up far too late talking.',
    ],
    femke: [5, 'Quiet, green and easy. There is a proper desk, and the internet never dropped.'],
    oliver: [4, 'A wonderful welcome. Karen is a long ride from the centre at rush hour, so plan around it.'],
    farah: [5, 'It was my first time in Kenya, and Amara thought of everything, down to a SIM card.'],
  },
  berlinAttic: {
    lucja: [5, 'Fresh bread at seven and a skylight over the bed. Daniel even lent me his second bicycle.'],
    amara: [5, 'He promised a lake you can reach by train, and he delivered two. A thoughtful, funny host.'],
    elif: [4, 'Cosy room in a great neighbourhood. It is five floors up with no lift, and worth it.'],
    anders: [5, 'Clear directions, a comfortable bed and good arguments about the power grid.'],
  },
  gracaHouse: {
    camila: [
      5,
      'A whole little house to myself, with a lemon tree. I finished a chapter I had been stuck on for months.',
    ],
    minjun: [5, 'Inês restored this place herself and it shows in every corner.'],
    noa: [5, 'בית קטן ומקסים, ואינס מארחת נהדרת. הרגשתי בבית מהרגע הראשון.'],
  },
  estrelaFlat: {
    chloe: [5, 'A kitchen with sharp knives and a market ten minutes away. I could not ask for more.'],
    jose: [4, 'Bright, spotless and across from the park. The shower takes a minute to warm up.'],
    maria: [5, 'Beatriz left flowers, a tram card and three pages of advice. All three pages were right.'],
  },
  coyoacanHouse: {
    maya: [5, 'We got through the top six of the taco list in three days. Mateo is right about number one.'],
    ines: [5, 'A courtyard, a hammock and a host who knows every street by its trees.'],
    camila: [5, 'It felt like staying with a cousin. I was sad to hand back the keys.'],
  },
  hackneyRoom: {
    ingrid: [4, 'Small room, big welcome. Cycling along the canal beat the Tube every day.'],
    amara: [5, 'Tom met me at the station in the rain, and had the kettle on before my coat was off.'],
  },
  yanakaRoom: {
    minjun: [5, 'The quietest corner of Tokyo. I slept better on the futon than I do at home.'],
    daniel: [5, 'Yuki took me to the neighbourhood bathhouse and patiently explained every rule.'],
    oliver: [5, 'Simple, beautiful and looked after with real care. Thank you, Yuki.'],
  },
  cascaisRoom: {
    anders: [4, 'A swim before breakfast and an easy train into Lisbon. The room is snug for two.'],
    layla: [5, 'I fell asleep to the sea. Rui grilled sardines for everyone on my last night.'],
  },
  sintraCabin: {
    femke: [5, 'Fog in the morning, sun by noon, trails from the gate. Exactly the break I needed.'],
    elif: [4, 'A peaceful cottage and a kind host. Bring a warm jumper and do your shopping first.'],
  },
  canalFlat: {
    thandi: [
      5,
      'Room for all of us, and a box of toys waiting for the children. They still talk about the boats.',
    ],
    rui: [5, 'The light in this flat is unreal. Femke was not joking about the stairs.'],
  },
  bandraRoom: { farah: [5, 'Chai at seven, as promised. I spent every free minute in that window seat.'] },
  capeTownTerrace: {
    kwame: [5, 'Supper on the terrace as the mountain turned pink. Thandiwe is a born host.'],
  },
  marrakeshRoof: {
    beatriz: [5, 'Youssef came to find me when I got lost in the medina, twice, and laughed both times.'],
  },
  fjordCabin: { tiago: [5, 'I rowed, read and kept the stove going. Ingrid’s notes covered everything.'] },
  brooklynCouch: {
    youssef: [4, 'I overslept, like everyone before me. Great bagels and better conversation.'],
  },
};

export const reviewsByHosts: ReviewsByStay = {
  alfamaRoom: {
    priya: [5, 'Priya cooked dal for the whole building. My neighbours keep asking when she is coming back.'],
    tom: [5, 'Easy company, and he fixed my bicycle without being asked.'],
    mateo: [5, 'Curious about everything and never once complained about a hill.'],
  },
  nairobiRoom: {
    daniel: [5, 'Daniel baked us a loaf on his last morning. The dog has not forgiven him for leaving.'],
    ines: [
      5,
      'The kind of guest who makes a house feel fuller. She left a sketch of the garden, which I have framed.',
    ],
    farah: [5, 'Considerate, warm and clear about her plans. Welcome back any time.'],
  },
  berlinAttic: {
    lucja: [5, 'Tidy, independent and very good at board games.'],
    amara: [
      5,
      'Amara arrived with Kenyan tea and left with half my street as friends. Host her if you get the chance.',
    ],
  },
  coyoacanHouse: {
    maya: [5, 'Kept up with every taco stop and still did the dishes.'],
    ines: [5, 'Inês noticed things about my own house that I never had. A joy to host.'],
  },
  hackneyRoom: { amara: [5, 'A wonderful guest. She left the room neater than she found it.'] },
  yanakaRoom: { daniel: [5, 'Respectful, quiet and eager to learn. Please visit again in spring.'] },
  estrelaFlat: { maria: [5, 'She watered the plants and left a lovely note. The ideal guest.'] },
};
