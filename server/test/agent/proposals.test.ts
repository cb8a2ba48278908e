import { describe, expect, it } from 'vitest';

import { sendMessages } from './conversation.js';

const CASES_BY_TYPE = {
  create_task: [
    ['update my tasks with oil the gate', { title: 'Oil the gate' }],
    ['I need to do the ironing tomorrow', { title: 'Do the ironing' }],
    ['buy 6 eggs today', { title: 'Buy 6 eggs' }],
    ['dentist thursday at half past two', { title: 'Dentist', dueAt: '2027-03-11T14:30' }],
    [
      'pay rent on the 1st of every month',
      { title: 'Pay rent', dueAt: '2027-04-01T00:00', isAllDay: true },
    ],
    [
      'add task write copy for website redesign, high priority',
      { title: 'Write copy', projectId: 'Website redesign', priority: 3 },
    ],
    ['task - fix tap, kitchen project', { title: 'Fix tap', projectId: 'Kitchen renovation' }],
    ['team sync monday 9-9:45am', { dueAt: '2027-03-15T09:00', durationMin: 45 }],
    ['pay Sam 20 euros tomorrow', { title: 'Pay Sam 20 euros' }],
    ['stick descale kettle on my to-do list', { title: 'Descale kettle', dueAt: null }],
  ],
  create_reminder: [
    ['I don’t want to forget the cake at 4', { title: 'Cake' }],
    ['wake me up at 5:45 tomorrow', { title: 'Wake up', fireAt: '2027-03-11T05:45' }],
    ['ping me friday 5pm to send the timesheet', { title: 'Send the timesheet' }],
    ['remind me at noon to cancel the trial', { title: 'Cancel the trial' }],
    ['remind me to add a habit tomorrow at 9', { title: 'Add a habit' }],
    ['remind me daily at 9 to move 5 to savings', { title: 'Move 5 to savings' }],
  ],
  create_note: [
    ['note: don’t pay 40 tomorrow, please', { body: 'don’t pay 40 tomorrow, please' }],
    ['make a note called Gifts: scarf, chess set', { title: 'Gifts', body: 'scarf, chess set' }],
    ['save "boiler code 4471" to my notes', { title: '', body: 'boiler code 4471' }],
  ],
  create_habit: [
    ['habit: study mon-fri, remind me at 8pm', { name: 'Study', reminderTime: '20:00' }],
    [
      'read every weekday at 9pm as a habit',
      { name: 'Read', weekdays: [1, 2, 3, 4, 5], reminderTime: '21:00' },
    ],
    ['add floss twice a day to my habits', { name: 'Floss', targetPerDay: 2 }],
    ['I’d like to journal every night at 10', { name: 'Journal', reminderTime: '22:00' }],
  ],
  create_project: [
    ['start a project called Garden due 1 June', { name: 'Garden', targetDate: '2027-06-01' }],
    ['create a wedding planning project', { name: 'Wedding planning', targetDate: null }],
  ],
  create_account: [
    [
      'add account Revolut, bank, 250 gbp',
      { name: 'Revolut', type: 'bank', currency: 'GBP', openingBalanceMinor: 25000 },
    ],
    ['new credit card Amex, I owe 320', { type: 'card', openingBalanceMinor: -32000 }],
  ],
  create_budget: [
    [
      'budget 300 a month for food',
      { categoryId: 'Food', amountMinor: 30000, period: 'monthly', startDate: '2027-03-01' },
    ],
    ['give me a budget of 50 a week for going out', { startDate: '2027-03-08' }],
    ['I don’t want to spend more than 60 a month on coffee', { categoryId: 'Cafés' }],
  ],
  create_automation: [
    [
      'every month on the 1st add 2000 salary to bank',
      {
        trigger: { type: 'schedule', frequency: 'monthly', dayOfMonth: 1 },
        actions: [{ transactionType: 'income', amountMinor: 200000, accountId: 'Bank' }],
      },
    ],
    [
      'let me know whenever an expense is over 500',
      {
        conditions: [
          { field: 'type', value: 'expense' },
          { field: 'amountMinor', operator: 'greater_than', value: 50000, currency: 'EUR' },
        ],
        actions: [{ type: 'send_notification' }],
      },
    ],
    [
      'if I miss meditation create a task to sit quietly',
      {
        trigger: { type: 'habit_missed' },
        conditions: [{ field: 'habitId', value: 'Meditate' }],
        actions: [{ type: 'create_task', title: 'Sit quietly' }],
      },
    ],
  ],
  append_diary_entry: [
    ['diary: yesterday was long', { date: '2027-03-10', text: 'Yesterday was long' }],
    ['diary yesterday: fixed the bike', { date: '2027-03-09', text: 'Fixed the bike' }],
  ],
  start_timer: [
    ['let me know when 11 minutes is up', { durationSec: 660 }],
    ['9 min timer so the rice doesn’t burn', { durationSec: 540 }],
    ['timer 1h30', { mode: 'countdown', durationSec: 5400 }],
    ['pomodoro for design review', { durationSec: 1500, taskId: 'Design review' }],
    ['start the stopwatch', { mode: 'stopwatch', durationSec: null }],
  ],
  complete_task: [
    ['I finished the tax forms', { taskId: 'File tax forms' }],
    ['called the plumber', { taskId: 'Call the plumber' }],
  ],
  reschedule_task: [
    ['move call the bank to 4', { taskId: 'Call the bank', time: '16:00' }],
    ['move design review to Friday', { taskId: 'Design review', date: '2027-03-12', time: null }],
    ['reschedule design reveiw to 3pm', { date: null, time: '15:00' }],
    ['can we do the design review on monday instead', { date: '2027-03-15' }],
    ['push tomorrow’s passport thing to next week', { date: '2027-03-15' }],
  ],
  check_in_habit: [
    ['tick off reading', { habitId: 'Read', date: '2027-03-10' }],
    ['I went for my morning run yesterday', { habitId: 'Morning run', date: '2027-03-09' }],
  ],
};

describe.each(Object.entries(CASES_BY_TYPE))('%s', (type, cases) => {
  it.each(cases)('parses "%s"', (text, fields) => {
    expect(sendMessages(text)).toMatchObject({ proposal: { type, fields } });
  });
});
