import { createAvatar, type StyleOptions } from '@dicebear/core';
import * as notionists from '@dicebear/notionists';

import type { MemberHandle } from '../data/members';

type AvatarOptions = StyleOptions<notionists.Options>;

const beard: AvatarOptions = { beard: ['variant02'], beardProbability: 100 };
const glasses: AvatarOptions = { glasses: ['variant03', 'variant11'], glassesProbability: 100 };

const optionsByHandle: Record<string, AvatarOptions> = {
  amara: { hair: ['variant20'], lips: ['variant03'], backgroundColor: ['f9e0ac'] },
  ines: { hair: ['variant28'], lips: ['variant30'], body: ['variant08'] },
  daniel: { hair: ['variant13'], ...glasses },
  mateo: { hair: ['variant01'], ...beard },
  priya: { hair: ['variant41'] },
  tom: { hair: ['variant34'] },
  lucja: { hair: ['variant10'], ...glasses },
  jose: { hair: ['variant31'], ...beard },
  yuki: { hair: ['variant48'] },
  femke: { hair: ['variant39'] },
  rui: { hair: ['variant33'] },
  beatriz: { hair: ['variant02'] },
  thandi: { hair: ['variant59'] },
  camila: { hair: ['variant36'] },
  ingrid: { hair: ['variant08'] },
  layla: { hair: ['variant63'] },
  maria: { hair: ['variant23'], ...glasses },
  kwame: { hair: ['variant22'], ...beard },
  maya: { hair: ['variant58'] },
  youssef: { hair: ['variant05'], ...beard },
  chloe: { hair: ['variant57'] },
  elif: { hair: ['variant37'] },
  wanjiru: { hair: ['variant47'] },
  giulia: { hair: ['variant46'] },
  ethan: { hair: ['variant19'], ...glasses },
  sara: { hair: ['variant23'] },
  aiko: { hair: ['variant45'] },
} satisfies Partial<Record<MemberHandle, AvatarOptions>>;

/** Returns an SVG portrait in DiceBear's Notionists style (CC0), restricted to smiling expressions. */
export function drawAvatar(handle: string): string {
  return createAvatar(notionists, {
    seed: handle,
    size: 512,
    scale: 125,
    translateY: 4,
    backgroundColor: ['c7e2f7', 'fbd0d3', 'f9e0ac', 'c9e8d0', 'ddd3f5'],
    lips: ['variant03', 'variant22', 'variant23', 'variant14', 'variant30'],
    eyes: ['variant05'],
    brows: ['variant01'],
    beardProbability: 0,
    glassesProbability: 0,
    gestureProbability: 0,
    bodyIconProbability: 0,
    ...optionsByHandle[handle],
  }).toString();
}
