import type { Transaction } from './finance/transaction';
import type { Task } from './planner/task';

/** Raised by the user's own actions, and delivered to handlers after the commit. */
export type DomainEvent =
  | { type: 'task_completed'; task: Task }
  | { type: 'transaction_created'; transaction: Transaction };
