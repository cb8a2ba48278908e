import type { AgentQuery } from '@/api/agentApi';

import { AgentBubble } from '../Bubble';
import { AgendaAnswer } from './AgendaAnswer';
import { BalanceAnswer } from './BalanceAnswer';
import { BudgetAnswer } from './BudgetAnswer';
import { SpendingAnswer } from './SpendingAnswer';
import { StreakAnswer } from './StreakAnswer';

type Props = { query: AgentQuery; reply: string };

function renderAnswer({ query, reply }: Props) {
  switch (query.type) {
    case 'balance':
      return <BalanceAnswer {...query} />;
    case 'spending':
      return <SpendingAnswer query={query} reply={reply} />;
    case 'budget':
      return <BudgetAnswer {...query} />;
    case 'agenda':
      return <AgendaAnswer {...query} />;
    case 'streak':
      return <StreakAnswer {...query} />;
  }
}

/** An answer is read from the local database, and follows later changes to it. */
export function AnswerCard(props: Props) {
  return <AgentBubble isWide>{renderAnswer(props)}</AgentBubble>;
}
