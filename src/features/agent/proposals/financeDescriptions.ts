import type { ProposalFields } from '@/api/agentApi';
import { ACCOUNT_TYPE_LABELS } from '@/domain/finance/account';
import { BUDGET_PERIOD_LABELS } from '@/domain/finance/budget';
import { formatCategoryPath } from '@/domain/finance/categoryTree';

import {
  DELETED_LABEL,
  type ProposalContext,
  type ProposalDescription,
} from './proposalDescription';

export function describeTransaction(
  fields: ProposalFields<'create_transaction'>,
  { accounts, tree, findName, formatAmount, formatDateTime }: ProposalContext,
): ProposalDescription {
  const account = accounts.find(({ id }) => id === fields.accountId);
  const categoryName = formatCategoryPath(tree, fields.categoryId) || 'Uncategorised';
  const accountName = account?.name ?? DELETED_LABEL;
  return {
    recordType: 'transaction',
    title: `New ${fields.type}`,
    figure: account && formatAmount(fields.amountMinor, account.currency),
    rows: {
      Note: fields.note,
      ...(fields.toAccountId === null
        ? { Account: accountName, Category: categoryName }
        : { From: accountName, To: findName(fields.toAccountId) ?? DELETED_LABEL }),
      Date: formatDateTime(fields.occurredAt),
    },
  };
}

export function describeAccount(
  { name, type, currency, openingBalanceMinor }: ProposalFields<'create_account'>,
  { formatAmount }: ProposalContext,
): ProposalDescription {
  return {
    recordType: 'account',
    title: 'New account',
    rows: {
      Name: name,
      Type: ACCOUNT_TYPE_LABELS[type],
      Currency: currency,
      'Opening balance': formatAmount(openingBalanceMinor, currency),
    },
  };
}

export function describeBudget(
  fields: ProposalFields<'create_budget'>,
  { tree, formatAmount, formatDay }: ProposalContext,
): ProposalDescription {
  return {
    recordType: 'budget',
    title: 'New budget',
    figure: formatAmount(fields.amountMinor, fields.currency),
    rows: {
      Category: formatCategoryPath(tree, fields.categoryId) || DELETED_LABEL,
      Period: BUDGET_PERIOD_LABELS[fields.period].adjective,
      Starts: formatDay(fields.startDate),
    },
  };
}
