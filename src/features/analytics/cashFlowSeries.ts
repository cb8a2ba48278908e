export const CASH_FLOW_SERIES = [
  { flow: 'income', title: 'Income', field: 'incomeMinor', color: 'green' },
  { flow: 'spending', title: 'Spending', field: 'spendingMinor', color: 'red' },
] as const;
