import type { PostKind } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/components/tone';

type KindPresentation = {
  label: string;
  pluralLabel: string;
  icon: IconName;
  tone: Tone;
  /** Says what the kind is for. */
  purpose: string;
  createLabel: string;
  titleExample: string;
  bodyPrompt: string;
};

export const postKinds: Record<PostKind, KindPresentation> = {
  post: {
    label: 'Post',
    pluralLabel: 'Posts',
    icon: 'newspaper',
    tone: 'blue',
    purpose: 'Share news, a story or a few photos.',
    createLabel: 'Write a post',
    titleExample: 'News from the field',
    bodyPrompt: 'What would you like to share?',
  },
  question: {
    label: 'Question',
    pluralLabel: 'Questions',
    icon: 'help-circle',
    tone: 'lilac',
    purpose: 'Ask for advice. Someone here probably knows.',
    createLabel: 'Ask a question',
    titleExample: 'Who knows a good translator?',
    bodyPrompt: 'Add anything that helps people answer.',
  },
  opportunity: {
    label: 'Opportunity',
    pluralLabel: 'Opportunities',
    icon: 'briefcase',
    tone: 'rose',
    purpose: 'Pass on a job, a grant or a project.',
    createLabel: 'Share an opportunity',
    titleExample: 'We’re hiring a programme lead',
    bodyPrompt: 'Who is it for, and how do they apply?',
  },
  event: {
    label: 'Event',
    pluralLabel: 'Events',
    icon: 'calendar',
    tone: 'sand',
    purpose: 'Bring fellows together for a dinner, a talk or a walk.',
    createLabel: 'Plan an event',
    titleExample: 'Spring dinner',
    bodyPrompt: 'Where will you meet, and what should people bring?',
  },
  travel: {
    label: 'Travel plan',
    pluralLabel: 'Travel plans',
    icon: 'airplane',
    tone: 'green',
    purpose: 'Say where you’re going, and hosts there can offer you a place.',
    createLabel: 'Share a travel plan',
    titleExample: 'In town for the energy forum',
    bodyPrompt: 'What brings you there? Who would you like to meet?',
  },
};
