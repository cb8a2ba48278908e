import { listEnabledAutomations } from '@/database/repositories/automationRepository';
import type { Unsubscribe } from '@/domain/emitter';
import type { DomainEvent } from '@/domain/events';
import { MS_PER_MINUTE } from '@/domain/time/localTime';

import type { AppServices } from '../appServices';
import { subscribeToClockTicks } from '../clockTicks';
import { coalesceCalls } from '../coalesceCalls';
import type { CoreServices } from '../coreServices';
import { presentRunNotifications } from './automationNotifications';
import { runCatchUp } from './catchUp';
import { runOccurrence } from './runOccurrence';
import { findTriggerEvent } from './triggerEvents';

export async function runEventAutomations(
  services: CoreServices,
  domainEvent: DomainEvent,
): Promise<void> {
  const db = services.database.reader;
  const { type } = domainEvent;
  const automations = (await listEnabledAutomations(db)).filter(
    ({ trigger }) => trigger.type === type,
  );
  if (automations.length === 0) return;
  const recordId =
    domainEvent.type === 'task_completed' ? domainEvent.task.id : domainEvent.transaction.id;
  const event = await findTriggerEvent(
    { db, formatAmount: services.formatAmount },
    { type },
    recordId,
  );
  if (event === null) return;
  for (const automation of automations) {
    await presentRunNotifications(services, [await runOccurrence(services, { automation, event })]);
  }
}

/** Handles events, and catches up now, on resume, each minute and when an automation changes. */
export function startAutomationRunner(services: AppServices): Unsubscribe {
  const { adapters, database, eventBus } = services;
  const queueCatchUp = coalesceCalls('Automation catch-up', () => runCatchUp(services));
  const subscriptions = [
    eventBus.subscribe((event) => runEventAutomations(services, event)),
    database.subscribe((topics) => topics.has('automation') && queueCatchUp()),
    adapters.appLifecycle.subscribe((status) => status === 'active' && queueCatchUp()),
    subscribeToClockTicks(adapters.clock, MS_PER_MINUTE, queueCatchUp),
  ];
  queueCatchUp();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
