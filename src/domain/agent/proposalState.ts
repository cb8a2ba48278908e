import type { Instant } from '../time/localTime';

const LIFETIME_SEC = 10 * 60;

/** `edited` means that the proposal was saved from its form. */
export type ProposalStatus = 'pending' | 'confirmed' | 'cancelled' | 'edited';
export type ProposalState = ProposalStatus | 'expired';

/**
 * Counts from `createdAt` by the device clock. The server's `expiresAt` is not used, because the two
 * clocks may differ. The age is absolute, so setting the clock back does not keep a proposal open.
 */
export function calculateRemainingSec(createdAt: Instant, now: Date): number {
  const ageSec = Math.floor(Math.abs(now.getTime() - Date.parse(createdAt)) / 1000);
  return Math.max(0, LIFETIME_SEC - ageSec);
}

export function hasExpired(createdAt: Instant, now: Date): boolean {
  return calculateRemainingSec(createdAt, now) === 0;
}
