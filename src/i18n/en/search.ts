export const search = {
  placeholder: 'Search your courses',
  filterLabel: 'Kind of result',
  filter: { all: 'All', material: 'Materials', note: 'Notes', module: 'Modules' },
  startTitle: 'Find anything you’ve studied',
  startDescription:
    'Search modules, readings, your notes and every page of every PDF. It works without a connection.',
  resultCount_one: '1 result in your courses',
  resultCount_other: '{{count}} results in your courses',
  noMatchTitle: 'No matches',
  noMatchDescription: 'Check the spelling, or try fewer words.',
  noMatchInFilter: 'Choose All to see the other results.',
  missingPdfs_one: '1 PDF isn’t searchable yet.',
  missingPdfs_other: '{{count}} PDFs aren’t searchable yet.',
  module: 'Module',
  note: 'My note',
  page: 'Page {{pageNumber}}',
} as const;
