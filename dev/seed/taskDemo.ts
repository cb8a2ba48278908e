import type { WriteTransaction } from '@/database/types';
import { insertRecord } from '@/database/write/writeRecords';
import { getAllDaySchedule, type TaskInput } from '@/domain/planner/task';
import { addDays, combineDateTime, toInstant } from '@/domain/time/localTime';
import { createTask } from '@/services/planner/tasks';

export async function seedTaskDemo(tx: WriteTransaction): Promise<void> {
  const launch = await insertRecord(tx, 'project', {
    name: 'Website launch',
    description: 'A new portfolio site with three case studies and a contact form.',
    targetDate: addDays(tx.today, 2),
  });
  const trip = await insertRecord(tx, 'project', {
    name: 'Summer trip',
    targetDate: addDays(tx.today, 105),
    color: 'cyan',
  });
  const race = await insertRecord(tx, 'project', {
    name: 'Half marathon',
    targetDate: addDays(tx.today, 193),
    color: 'green',
  });
  await insertRecord(tx, 'project', { name: 'Balcony garden', status: 'paused', color: 'orange' });

  const scheduleOn = (dayOffset: number) => getAllDaySchedule(addDays(tx.today, dayOffset));
  const scheduleAt = (dayOffset: number, time: string, durationMin = 60) => ({
    dueAt: combineDateTime(addDays(tx.today, dayOffset), time),
    durationMin,
  });

  const openTasks: TaskInput[] = [
    { title: 'Renew passport', ...scheduleOn(-2), priority: 2, projectId: trip.id },
    {
      title: 'Draft proposal',
      notes: 'Scope, timeline and two price options.',
      ...scheduleAt(0, '09:30', 90),
      priority: 3,
      projectId: launch.id,
      reminderOffsetMin: 15,
    },
    {
      title: 'Design review',
      ...scheduleAt(0, '11:30'),
      projectId: launch.id,
      repeatRule: 'FREQ=WEEKLY',
    },
    { title: 'Pay rent', ...scheduleOn(0), repeatRule: 'FREQ=MONTHLY' },
    { title: 'Write launch copy', ...scheduleAt(1, '09:00', 180), projectId: launch.id },
    { title: 'Tax forms', ...scheduleAt(1, '14:00'), priority: 2 },
    { title: 'Team lunch', ...scheduleAt(2, '12:00') },
    { title: 'Market', ...scheduleAt(3, '10:00', 120) },
    { title: 'Plan week', ...scheduleAt(5, '09:00'), repeatRule: 'FREQ=WEEKLY' },
    { title: 'Buy running shoes', ...scheduleOn(6), priority: 1, projectId: race.id },
    { title: 'Book ferry', ...scheduleOn(9), projectId: trip.id },
    { title: 'Compare travel insurance', projectId: trip.id },
    { title: 'Enter a 10 km race', projectId: race.id },
    { title: 'Fix the bike light' },
    { title: 'Back up photos' },
  ];
  for (const input of openTasks) await createTask(tx, input);

  const doneTasks = [
    { title: 'Reply to the printer', ...scheduleAt(0, '07:15', 30) },
    { title: 'Team sync', ...scheduleAt(-1, '10:00', 90) },
    { title: 'Send invoice', ...scheduleAt(-1, '15:00'), projectId: launch.id },
    { title: 'Plan week', ...scheduleAt(-2, '09:00') },
    { title: 'Usability report', ...scheduleAt(-5, '14:00'), projectId: launch.id },
    { title: 'Car service', ...scheduleAt(-7, '08:30') },
    { title: 'Pick photos', ...scheduleOn(-9), projectId: launch.id },
    { title: 'Training plan', ...scheduleOn(-11), projectId: race.id },
    { title: 'Dentist', ...scheduleAt(-14, '16:00') },
    { title: 'Choose dates', ...scheduleOn(-18), projectId: trip.id },
    { title: 'Wireframes', ...scheduleOn(-20), projectId: launch.id },
    { title: 'Site map', ...scheduleOn(-24), projectId: launch.id },
    { title: 'Buy the domain', ...scheduleOn(-27), projectId: launch.id },
  ];
  for (const input of doneTasks) {
    await createTask(tx, { ...input, status: 'done', completedAt: toInstant(input.dueAt) });
  }
}
