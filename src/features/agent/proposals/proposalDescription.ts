import type { DescriptionContext } from '@/domain/automations/describeAutomation';
import type { CategoryTree } from '@/domain/finance/categoryTree';
import type { Task } from '@/domain/planner/task';
import type { RecordType } from '@/domain/records/recordTypes';
import type { LocalDate } from '@/domain/time/localTime';
import type { Formatters } from '@/hooks/useFormatters';

export const DELETED_LABEL = 'Deleted';

export type ProposalContext = DescriptionContext &
  Formatters & {
    today: LocalDate;
    tree: CategoryTree;
    /** The task that the proposal refers to. Null when there is none, or it has been deleted. */
    task: Task | null;
  };

export type ProposalDescription = {
  recordType: RecordType;
  title: string;
  /** The amount or duration beside the title. */
  figure?: string;
  /** Values by label, in display order. A null or empty value has no row. */
  rows: Record<string, string | null>;
};
