import type { TransactionInput } from '@/domain/finance/transaction';
import {
  addDays,
  addMonths,
  combineDateTime,
  getDayOfMonth,
  getMonthStart,
  listDates,
  type LocalDate,
} from '@/domain/time/localTime';

import { getDemoAccountId, getDemoCategoryId, type DemoAccountName } from './financeIds';
import { createRandom } from './random';

type Template = Omit<TransactionInput, 'occurredAt'>;

function buildExpense(
  note: string,
  amountMinor: number,
  categoryName: string | null,
  accountName: DemoAccountName = 'Visa',
): Template {
  const categoryId = categoryName && getDemoCategoryId(categoryName);
  return {
    type: 'expense',
    note,
    amountMinor,
    categoryId,
    accountId: getDemoAccountId(accountName),
  };
}

function buildIncome(...parameters: Parameters<typeof buildExpense>): Template {
  return { ...buildExpense(...parameters), type: 'income' };
}

function buildBankTransfer(note: string, amountMinor: number, toName: DemoAccountName): Template {
  return {
    ...buildExpense(note, amountMinor, null, 'Bank'),
    type: 'transfer',
    toAccountId: getDemoAccountId(toName),
  };
}

const TEMPLATES_BY_DAY_OF_MONTH: Record<number, Template[]> = {
  1: [
    buildExpense('Rent', 86_000, 'Rent', 'Bank'),
    buildIncome('Salary', 320_000, 'Salary', 'Bank'),
  ],
  2: [
    buildBankTransfer('Card payment', 78_000, 'Visa'),
    buildBankTransfer('Cash machine', 9000, 'Cash'),
  ],
  3: [
    buildExpense('Electricity', 8500, 'Utilities', 'Bank'),
    buildExpense('Internet', 3500, 'Utilities', 'Bank'),
  ],
  4: [buildExpense('Monthly pass', 4900, 'Public transport')],
  5: [buildExpense('Gym', 2900, 'Fitness'), buildExpense('Film streaming', 1400, 'Subscriptions')],
  28: [
    buildBankTransfer('Monthly saving', 55_000, 'Savings'),
    buildIncome('Interest', 1260, 'Interest', 'Savings'),
  ],
};

/** Pairs of the mean interval in days and a template whose amount varies. */
const IRREGULAR_TEMPLATES: [number, Template][] = [
  [6, buildExpense('Supermarket', 4600, 'Groceries')],
  [8, buildExpense('Bakery', 640, 'Groceries', 'Cash')],
  [3, buildExpense('Flat white', 420, 'Cafés', 'Cash')],
  [7, buildExpense('Lunch', 1350, 'Dining out')],
  [15, buildExpense('Dinner with friends', 4200, 'Dining out')],
  [14, buildExpense('Theatre', 2600, 'Going out')],
  [12, buildExpense('Car share', 2400, 'Car')],
  [16, buildExpense('Pharmacy', 1700, 'Pharmacy')],
  [20, buildExpense('Hardware shop', 6400, 'Household')],
  [16, buildExpense('Clothes', 9500, 'Shopping')],
  [45, buildExpense('Weekend away', 68_000, 'Travel', 'Bank')],
  [90, buildIncome('Logo design', 48_000, 'Freelance', 'Bank')],
];

const TEMPLATES_BY_DAY_OFFSET: [number, Template[]][] = [
  [
    -6,
    [buildExpense('Concert', 3800, 'Going out'), buildExpense('Market stall', 1450, null, 'Cash')],
  ],
  [-4, [buildExpense('Cinema tickets', 4800, 'Going out'), buildExpense('Parcel', 690, null)]],
  [
    -1,
    [
      buildBankTransfer('', 20_000, 'Savings'),
      buildIncome('Cinema tickets', 2400, 'Going out'),
      buildExpense('Weekly shop', 8420, 'Groceries'),
    ],
  ],
  [
    0,
    [
      buildExpense('Tram', 320, 'Public transport'),
      buildExpense('Breakfast', 1080, 'Dining out', 'Cash'),
    ],
  ],
  [2, [buildExpense('Music subscription', 1200, 'Subscriptions', 'Bank')]],
];

function scheduleOnDate(templates: readonly Template[], date: LocalDate): TransactionInput[] {
  return templates.map((template, index) => ({
    ...template,
    occurredAt: combineDateTime(date, `09:${String(index).padStart(2, '0')}`),
  }));
}

/** Returns twelve months of transactions that end around `today`. */
export function buildDemoTransactions(today: LocalDate): TransactionInput[] {
  const random = createRandom(7);
  const dates = listDates({ from: addMonths(getMonthStart(today), -12), to: addDays(today, 1) });
  const routineTransactions = dates.flatMap((date) => {
    const irregularTemplates = IRREGULAR_TEMPLATES.filter(
      ([intervalDays]) => date < addDays(today, -1) && random.getInteger(1, intervalDays) === 1,
    ).map(([, template]) => ({
      ...template,
      amountMinor: 10 * Math.round((template.amountMinor * random.getInteger(70, 130)) / 1000),
    }));
    const monthlyTemplates = TEMPLATES_BY_DAY_OF_MONTH[getDayOfMonth(date)] ?? [];
    return scheduleOnDate([...monthlyTemplates, ...irregularTemplates], date);
  });
  const recentTransactions = TEMPLATES_BY_DAY_OFFSET.flatMap(([dayOffset, templates]) =>
    scheduleOnDate(templates, addDays(today, dayOffset)),
  );
  return [...routineTransactions, ...recentTransactions];
}
