import { randomUUID } from 'node:crypto';

export function toInstant(time) {
  return `2027-03-10T${time}:00.000Z`;
}

export function buildChange(fields = {}, type = 'note') {
  const createdAt = toInstant('09:00');
  const record = {
    id: randomUUID(),
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    body: 'First',
  };
  return { type, record: { ...record, ...fields }, changeId: randomUUID(), baseUpdatedAt: null };
}

/** Returns the change of a device that has `base` and edits it at `time`. */
export function buildEdit(base, time, fields) {
  const edit = buildChange({ ...base.record, updatedAt: toInstant(time), ...fields }, base.type);
  return { ...edit, baseUpdatedAt: base.record.updatedAt };
}
