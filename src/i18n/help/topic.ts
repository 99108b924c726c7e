import type * as english from './en';

export type Topic = { title: string; sections: readonly { heading: string; text: string }[] };

export type HelpTopic = keyof typeof english;

export type Help = Record<HelpTopic, Topic>;
