import type { AgentContext } from '@/api/agentApi';
import { listRecords } from '@/database/readRecords';
import { listAccounts } from '@/database/repositories/accountRepository';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import { listHabits } from '@/database/repositories/habitRepository';
import { getSettings } from '@/database/repositories/settingsRepository';
import { searchOpenTasks } from '@/database/repositories/taskRepository';
import { listCategories } from '@/domain/finance/categoryTree';
import { toLocalDateTime } from '@/domain/time/localTime';

import type { CoreServices } from '../coreServices';

// The server rejects a longer list.
const MAX_LIST_LENGTH = 2000;

function mapWithinLimit<Item, Entry>(items: readonly Item[], toEntry: (item: Item) => Entry) {
  return items.slice(0, MAX_LIST_LENGTH).map(toEntry);
}

/** Lists the names of active records. It must never include amounts, notes or diary text. */
export async function buildAgentContext({
  adapters,
  database,
}: CoreServices): Promise<AgentContext> {
  const db = database.reader;
  const { defaultCurrency, weekStart } = await getSettings(db);
  const accounts = (await listAccounts(db)).filter(({ archived }) => !archived);
  const categories = listCategories(await getCategoryTree(db)).filter(({ archived }) => !archived);
  const projects = (await listRecords(db, 'project')).filter(
    ({ status }) => status === 'active' || status === 'paused',
  );
  const habits = await listHabits(db);
  const openTasks = await searchOpenTasks(db, '', MAX_LIST_LENGTH);
  return {
    now: toLocalDateTime(adapters.clock.getNow()),
    locale: adapters.localization.getPreferences().locale,
    defaultCurrency,
    weekStart,
    accounts: mapWithinLimit(accounts, ({ id, name, type, currency }) => ({
      id,
      name,
      type,
      currency,
    })),
    categories: mapWithinLimit(categories, ({ id, name, kind, parentId }) => ({
      id,
      name,
      kind,
      parentId,
    })),
    projects: mapWithinLimit(projects, ({ id, name }) => ({ id, name })),
    habits: mapWithinLimit(habits, ({ id, name }) => ({ id, name })),
    openTasks: openTasks.map(({ id, title }) => ({ id, title })),
  };
}
