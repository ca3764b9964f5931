export const OUTGOING_STATUS_CHIPS = {
  queued: { label: 'Waiting to send', icon: 'time-outline', tone: 'neutral' },
  sending: { label: 'Sending', icon: 'paper-plane-outline', tone: 'primary' },
  failed: { label: 'Not sent', icon: 'alert-circle-outline', tone: 'error' },
  unconfirmed: { label: 'Not confirmed', icon: 'help-circle-outline', tone: 'warning' },
  held: { label: 'Held for review', icon: 'pause-circle-outline', tone: 'warning' },
} as const;
