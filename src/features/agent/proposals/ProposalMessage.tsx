import moment from 'moment';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import type { RecordType } from '@/domain/records/recordTypes';
import type { Instant } from '@/domain/time/localTime';
import type { MessageWithProposal } from '@/services/agent/messages';

import { describeProposal } from './describeProposal';
import { ProposalActions } from './ProposalActions';
import { ProposalCard } from './ProposalCard';
import type { ProposalDescription } from './proposalDescription';
import { useProposalContext } from './useProposalContext';
import { useRemainingSec } from '../useRemainingSec';
import { useOpenProposalRecord } from './useProposalNavigation';

const STATUS_LABELS = {
  confirmed: 'Confirmed',
  cancelled: 'Cancelled',
  edited: 'Edited and saved',
};

/** The record types whose user-facing name differs from their identifier. */
const RECORD_NAMES: Partial<Record<RecordType, string>> = {
  habit_check: 'habit',
  diary_entry: 'diary',
  timer_session: 'timer',
};

type CountdownProps = { createdAt: Instant; description: ProposalDescription; children: ReactNode };

function CountdownCard({ createdAt, description, children }: CountdownProps) {
  const remainingSec = useRemainingSec(createdAt);
  if (remainingSec === 0) {
    return (
      <ProposalCard description={description} state="expired" statusText="Expired. Ask again." />
    );
  }
  const statusText = `Expires in ${moment.utc(remainingSec * 1000).format('m:ss')}`;
  return (
    <ProposalCard description={description} state="pending" statusText={statusText}>
      {children}
    </ProposalCard>
  );
}

type Props = { message: MessageWithProposal; isDisabled: boolean };

export function ProposalMessage({ message, isDisabled }: Props) {
  const openRecord = useOpenProposalRecord();
  const context = useProposalContext(message);
  if (!context) return <Skeleton rowCount={3} />;

  const { proposal, proposalStatus, recordId } = message;
  const description = describeProposal(proposal, context);
  if (proposalStatus === null || proposalStatus === 'pending') {
    return (
      <CountdownCard createdAt={message.createdAt} description={description}>
        <ProposalActions message={message} context={context} isDisabled={isDisabled} />
      </CountdownCard>
    );
  }

  return (
    <ProposalCard
      description={description}
      state={proposalStatus}
      statusText={STATUS_LABELS[proposalStatus]}
    >
      {recordId !== null && (
        <Button
          label={`View ${RECORD_NAMES[description.recordType] ?? description.recordType}`}
          variant="secondary"
          isCompact
          onPress={() => openRecord(proposal, recordId)}
        />
      )}
    </ProposalCard>
  );
}
