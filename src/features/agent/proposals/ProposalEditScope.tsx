import { useMemo, type ReactNode } from 'react';

import { ServicesContext, useServices } from '@/hooks/useServices';
import { bindDatabaseToProposal } from '@/services/agent/bindDatabaseToProposal';

/** The route params that Edit on a proposal adds to those of the screen that it opens. */
export type ProposalEditParams = { proposalMessageId?: number };

type Props = { params: object | undefined; children: ReactNode };

/** Wraps a stack screen. If a proposal opened the screen, saving there closes that proposal. */
export function ProposalEditScope({ params = {}, children }: Props) {
  const services = useServices();
  const { proposalMessageId }: ProposalEditParams = params;
  const scopedServices = useMemo(
    () =>
      proposalMessageId === undefined
        ? services
        : { ...services, database: bindDatabaseToProposal(services.database, proposalMessageId) },
    [services, proposalMessageId],
  );
  return <ServicesContext value={scopedServices}>{children}</ServicesContext>;
}
