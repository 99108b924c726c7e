export type Topic = { title: string; sections: readonly { heading: string; text: string }[] };
