import { DESIRE, OBLIGATION } from '../../text/commonWords.js';
import { definePattern, defineWords } from '../../text/pattern.js';

export const LOG_VERB = defineWords(
  'add, log, record, enter, track, put, put down, charge, note, note down, register, deduct, subtract',
);
export const SPEND_VERB = defineWords(
  'spent, paid, bought, purchased, blew, dropped, splurged, donated, tipped, charged, cost, came to, set me back',
);
export const EARN_VERB =
  defineWords(`got paid, get paid, been paid, was paid, paid me, paid me back, sent me, gave me, received,
  earned, sold, won, refunded, reimbursed, came in, got back`);
export const MOVE_VERB = defineWords(
  'move, moved, send, sent, shift, shifted, switch, wire, wired, put, throw, take, took, deposit, deposited, stash, sweep',
);
export const TRANSFER_VERB = defineWords('transfer, transferred, transfered, transferring, xfer');
export const WITHDRAW_VERB = defineWords('withdraw, withdrew, withdrawal, took out, take out, atm');
export const SAVE_VERB = defineWords(
  'save, saved, set aside, put aside, put away, top up, topped up',
);
export const TRANSACTION_NOUN = defineWords('expense, income, transaction, purchase');

export const EXPENSE_CUE = definePattern(
  `${SPEND_VERB}|spend|pay|expense|purchase|deduct|subtract|charge`,
);
export const INCOME_CUE = definePattern(
  `${EARN_VERB}|income|refund|reimbursement|cashback`,
  '(got|made|found) MASK',
);
/** Weaker than EXPENSE_CUE: "paid the nanny's salary" is an expense. */
export const INCOME_TOPIC = definePattern(
  defineWords(
    'salary, wages, paycheck, paycheque, payday, bonus, dividend, dividends, deposit, deposited, tips',
  ),
);
export const TRANSFER_CUE = definePattern(
  `(${TRANSFER_VERB}|${WITHDRAW_VERB}) (?! fee)`,
  `^ (${DESIRE}|${OBLIGATION}|i)? (move|moved|send|shift|wire|save|saved|set aside|put aside|put away)`,
);
