import type { AgentApi } from '@/api/agentApi';
import { EPOCH } from '@/domain/time/localTime';

export const LUNCH_REQUEST = 'add lunch 12 euros to cash';

/** Proposes an expense for LUNCH_REQUEST, and understands no other text. */
export function createFakeAgentApi(): AgentApi {
  return {
    async sendMessage(_accessToken, { text, context }) {
      const account = context.accounts.find(({ name }) => name === 'Cash');
      if (text !== LUNCH_REQUEST || !account) return { reply: 'I didn’t understand that.' };
      return {
        proposal: {
          type: 'create_transaction',
          fields: {
            type: 'expense',
            amountMinor: 1200,
            accountId: account.id,
            toAccountId: null,
            categoryId: null,
            note: 'Lunch',
            occurredAt: context.now,
          },
          // The server clock is unrelated to the device clock.
          expiresAt: EPOCH,
        },
        draft: { intent: 'create_transaction' },
        isCorrection: false,
      };
    },
  };
}
