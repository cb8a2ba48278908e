import type { AgentContext } from '../src/modules/agent/schemas/messageSchemas.js';

const EXPENSE_CATEGORIES = {
  Food: ['Groceries', 'Dining out', 'Cafés'],
  Home: ['Rent', 'Utilities', 'Household'],
  Leisure: ['Going out', 'Subscriptions'],
  Transport: ['Public transport', 'Car'],
  Health: ['Pharmacy', 'Fitness'],
  Shopping: [],
  Travel: [],
};

/** The id is the name, so that an expected value is readable. */
function createRecord(name: string) {
  return { id: name, name };
}

/** A sample user for the agent's tests, evaluation and benchmark. `now` is a Wednesday. */
export const SAMPLE_CONTEXT: AgentContext = {
  now: '2027-03-10T10:00',
  locale: 'en-GB',
  defaultCurrency: 'EUR',
  weekStart: 1,
  accounts: [
    { ...createRecord('Cash'), type: 'cash', currency: 'EUR' },
    { ...createRecord('Bank'), type: 'bank', currency: 'EUR' },
    { ...createRecord('Savings'), type: 'savings', currency: 'EUR' },
    { ...createRecord('Visa'), type: 'card', currency: 'EUR' },
  ],
  categories: [
    ...Object.entries(EXPENSE_CATEGORIES).flatMap(([parent, children]) =>
      [parent, ...children].map((name) => ({
        ...createRecord(name),
        kind: 'expense' as const,
        parentId: name === parent ? null : parent,
      })),
    ),
    ...['Salary', 'Freelance', 'Interest'].map((name) => ({
      ...createRecord(name),
      kind: 'income' as const,
      parentId: null,
    })),
  ],
  projects: ['Website redesign', 'Kitchen renovation'].map(createRecord),
  habits: ['Read', 'Meditate', 'Morning run', 'Drink water'].map(createRecord),
  openTasks: [
    'Design review',
    'File tax forms',
    'Call the plumber',
    'Call the bank',
    'Renew passport',
  ].map((title) => ({ id: title, title })),
};
