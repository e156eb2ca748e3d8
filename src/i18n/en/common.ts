import type { Strings } from '../tr';

export const common: Strings['common'] = {
  tabs: { calculate: 'Calculate', search: 'Search', list: 'My List', settings: 'Settings' },
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  save: 'Save',
  delete: 'Delete',
  clear: 'Clear',
  undo: 'Undo',
  retry: 'Try again',
  all: 'All',
  yes: 'Yes',
  no: 'No',
  unknown: 'Unknown',
  clearText: 'Clear text',
  searchOptions: 'Type to search',
  noMatchingOptions: 'Nothing matches. Check the spelling.',
  crashTitle: 'Something went wrong',
  crashBody: 'What you saved is still there. Go back to the start to carry on.',
  crashAction: 'Back to the start',
};
