export const FLOW_LOOKS = {
  received: { icon: 'moneyIn', tone: 'green', segment: 'receipts' },
  overdue: { icon: 'alarm', tone: 'red', segment: 'overdue' },
  expected: { icon: 'clock', tone: 'grey', segment: 'due' },
  refunded: { icon: 'moneyOut', tone: 'amber', segment: 'receipts' },
} as const;
