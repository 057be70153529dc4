export const POST_KIND_ICONS = { job: 'hand-left', experience: 'ticket', item: 'cube' };

export const POST_STATUS_STYLES = {
  open: { icon: 'radio-button-on', tone: 'teal' },
  assigned: { icon: 'person', tone: 'navy' },
  done_pending: { icon: 'hourglass', tone: 'gold' },
  overdue: { icon: 'alert-circle', tone: 'red' },
  disputed: { icon: 'warning', tone: 'red' },
  completed: { icon: 'checkmark-circle', tone: 'teal' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
  full: { icon: 'people', tone: 'gold' },
  past: { icon: 'time', tone: 'neutral' },
  reserved: { icon: 'bookmark', tone: 'violet' },
  closed: { icon: 'lock-closed', tone: 'neutral' },
};
