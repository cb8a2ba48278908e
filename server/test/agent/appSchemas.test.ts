import { describe, expect, it } from 'vitest';

import { automationInputSchema } from '../../../src/domain/automations/automationInput';
import { accountFieldsSchema } from '../../../src/domain/finance/account';
import { budgetFieldsSchema } from '../../../src/domain/finance/budget';
import { transactionFieldsSchema } from '../../../src/domain/finance/transaction';
import * as appCurrencies from '../../../src/domain/money/currencies';
import { diaryEntryFieldsSchema } from '../../../src/domain/planner/diaryEntry';
import { habitCheckFieldsSchema, habitFieldsSchema } from '../../../src/domain/planner/habit';
import { noteFieldsSchema } from '../../../src/domain/planner/note';
import { projectFieldsSchema } from '../../../src/domain/planner/project';
import { reminderFieldsSchema } from '../../../src/domain/planner/reminder';
import { taskFieldsSchema } from '../../../src/domain/planner/task';
import { timerStartSchema } from '../../../src/domain/planner/timerSession';
import { getCurrencyExponent } from '../../src/modules/agent/slots/currency.js';
import { sendMessages } from './conversation.js';

describe('the schemas of the app', () => {
  it.each([
    ['add lunch 12 euros to cash', transactionFieldsSchema],
    ['pay rent on the 29th of every month', taskFieldsSchema],
    ['remind me to call mum at 6 every other sunday', reminderFieldsSchema],
    [`note: ${'long '.repeat(90)}`, noteFieldsSchema],
    ['read every weekday at 9pm as a habit', habitFieldsSchema],
    ['new project Garden by 1 June', projectFieldsSchema],
    ['create a cash account with 500 yen', accountFieldsSchema],
    ['budget 300 a month for food', budgetFieldsSchema],
    ['every friday move 25 from bank to savings', automationInputSchema],
    ['when I spend over 100 on food from cash notify me', automationInputSchema],
    ['when I finish laundry add a task to iron', automationInputSchema],
    ['dear diary, a quiet day', diaryEntryFieldsSchema],
    ['pomodoro', timerStartSchema],
    ['meditated today', habitCheckFieldsSchema],
  ])('accept every proposed field of case %#', (text, schema) => {
    const { fields } = sendMessages(text).proposal;
    expect(schema.parse(fields)).toMatchObject(fields);
  });

  it('use the same currency exponents as the agent', () => {
    const codes = Object.keys(appCurrencies.CURRENCY_NAMES);
    expect(codes.map(getCurrencyExponent)).toEqual(codes.map(appCurrencies.getCurrencyExponent));
  });
});
