import { getRecord } from '@/database/readRecords';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import type { WriteTransaction } from '@/database/types';
import { deleteRecord, insertRecord, updateRecord } from '@/database/write/writeRecords';
import type { Action, Automation, Condition } from '@/domain/automations/automation';
import {
  automationInputSchema,
  type AutomationDefinition,
  type AutomationInput,
} from '@/domain/automations/automationInput';
import { referencesDeletedCategory } from '@/domain/automations/conditions';
import { getChangedFields } from '@/domain/collections';
import { DomainError, parseInput } from '@/domain/errors';
import { MAX_TITLE_LENGTH } from '@/domain/records/fieldSchemas';
import { truncateText } from '@/domain/text';

import { validateTransaction } from '../finance/transactions';

export const DELETED_CATEGORY_MESSAGE = 'A condition uses a deleted category';

async function validateActions(tx: WriteTransaction, actions: readonly Action[]): Promise<void> {
  for (const [index, action] of actions.entries()) {
    if (action.type !== 'create_transaction') continue;
    const input = { ...action, type: action.transactionType, occurredAt: tx.localNow };
    await validateTransaction(tx.db, input).catch((error) => {
      throw error instanceof DomainError
        ? new DomainError(error.message, `actions.${index}.${error.field}`)
        : error;
    });
  }
}

async function validateConditions(
  tx: WriteTransaction,
  conditions: readonly Condition[],
): Promise<void> {
  const tree = await getCategoryTree(tx.db);
  if (conditions.some((condition) => referencesDeletedCategory(condition, tree))) {
    throw new DomainError(`${DELETED_CATEGORY_MESSAGE}. Change or remove it first.`);
  }
}

export async function createAutomation(
  tx: WriteTransaction,
  input: AutomationInput,
): Promise<Automation> {
  const definition = parseInput(automationInputSchema, input);
  await validateConditions(tx, definition.conditions);
  await validateActions(tx, definition.actions);
  return insertRecord(tx, 'automation', { ...definition, activeFrom: tx.localNow });
}

/** Enabling it or changing its trigger resets `activeFrom`, so the time before is not caught up. */
export async function updateAutomation(
  tx: WriteTransaction,
  id: string,
  requestedChanges: Partial<AutomationDefinition>,
): Promise<Automation> {
  const stored = await getRecord(tx.db, 'automation', id);
  const changes = getChangedFields(stored, requestedChanges);
  if (changes.enabled || changes.conditions)
    await validateConditions(tx, changes.conditions ?? stored.conditions);
  if (changes.actions) await validateActions(tx, changes.actions);
  const activeFrom = changes.enabled || changes.trigger ? tx.localNow : stored.activeFrom;
  return updateRecord(tx, 'automation', id, { ...changes, activeFrom });
}

/** The copy starts disabled, so that nothing runs twice before it has been edited. */
export async function duplicateAutomation(tx: WriteTransaction, id: string): Promise<Automation> {
  const stored = await getRecord(tx.db, 'automation', id);
  const name = truncateText(`${stored.name} copy`, MAX_TITLE_LENGTH);
  return insertRecord(tx, 'automation', {
    ...stored,
    name,
    enabled: false,
    activeFrom: tx.localNow,
  });
}

export function deleteAutomation(tx: WriteTransaction, id: string): Promise<void> {
  return deleteRecord(tx, 'automation', id);
}
