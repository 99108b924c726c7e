export const home = {
  'new': 'New setup',
  empty: 'No setups yet',
  whyReference:
    'Start with a setup that you know ran right: as your reference, it lets the app carry your own mixture into any air.',
  create: 'Create a setup',
  quickJet: 'Just give me a starting jet',
  noReference:
    'No reference yet. Open the menu of a setup that ran right and make it the reference: advice then starts from it.',
  search: 'Search setups',
  filter: 'Filter',
  all: 'All',
  noMatch: 'No setup matches',
  showAll: 'Show all setups',
  hidden: 'Hidden from the graph',
  someDrawn: '{{lines}} lines are drawn. Filter or hide setups to see others.',
  nothingDrawn: 'Nothing to draw: these setups are hidden or filtered out.',
  caveat: {
    stale: 'Old weather report',
    sample: 'Sample weather',
    distant: 'Distant station',
    assumed: 'Air partly assumed',
  },
  failed: 'Your setups could not be read',
  retry: 'Try again',
} as const;
