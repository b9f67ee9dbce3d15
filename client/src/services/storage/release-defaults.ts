/** What version 0.1 did not store of an activity. The server's own values replace these at the first connection. */
export const ACTIVITY_DEFAULTS = {
  revision: 0,
  audience: 'anyone',
  asked: false,
  host: null,
  participants: [],
  removed: false,
  declined: false,
  canHostInstead: false,
};
