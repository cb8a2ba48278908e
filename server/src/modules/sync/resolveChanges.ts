import { buildConflict } from './conflicts.js';
import type { IncomingVersion, ParsedChange } from './parseChange.js';
import type { PushResult, RecordVersion } from './syncSchemas.js';

type Resolution = { result: PushResult; write?: RecordVersion; conflict?: RecordVersion };

function resolveChange(incoming: IncomingVersion, stored: RecordVersion | undefined): Resolution {
  const { id } = incoming;
  const applied: PushResult = { id, status: 'applied' };
  if (!stored) return { result: applied, write: incoming };

  if (stored.type !== incoming.type) {
    const message = `type: must be ${stored.type} for this id, received ${incoming.type}`;
    return { result: { id, status: 'rejected', error: { code: 'invalid_change', message } } };
  }

  const isSameChange = stored.changeId === incoming.changeId;
  if (stored.updatedAtMs < incoming.updatedAtMs) {
    const isConcurrent = !isSameChange && stored.updatedAtMs !== incoming.baseUpdatedAtMs;
    const conflict = isConcurrent ? buildConflict(stored, incoming) : undefined;
    return { result: applied, write: incoming, conflict };
  }

  if (isSameChange) return { result: applied };
  return {
    result: { id, status: 'superseded', currentRecord: JSON.parse(stored.body) },
    conflict: buildConflict(incoming, stored),
  };
}

/** Resolves `changes` in order, so a repeated id sees the earlier change of the same batch. */
export function resolveChanges(changes: ParsedChange[], storedVersions: RecordVersion[]) {
  const storedById = new Map(storedVersions.map((version) => [version.id, version]));
  const writesById = new Map<string, RecordVersion>();
  const conflicts: RecordVersion[] = [];

  const results = changes.map((change) => {
    if ('rejection' in change) return change.rejection;
    const { id } = change.version;
    const stored = writesById.get(id) ?? storedById.get(id);
    const { result, write, conflict } = resolveChange(change.version, stored);
    if (write) writesById.set(id, write);
    if (conflict) conflicts.push(conflict);
    return result;
  });
  return { results, writes: [...writesById.values()], conflicts };
}
