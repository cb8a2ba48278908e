import { listRecords, selectRecords } from '@/database/readRecords';
import { deleteRecord, updateRecord } from '@/database/write/writeRecords';
import { RECORD_TYPES } from '@/domain/records/recordTypes';
import { appendDiaryEntry, createNote } from '@/services/planner/textRecords';
import { createRandom } from '@dev/seed/random';

import {
  createSignedInDevices,
  getSyncStatus,
  dropResponse,
  interceptNextResponse,
  syncInOrder,
} from './support/devices';

const STEP_COUNT = 250;
const CLOCK_SKEWS_MS = [0, -3 * 3_600_000, 40_000];
const DIARY_DATES = ['2027-03-15', '2027-03-16'];

/** Each edit appends a unique word. `typedWords` holds those that no user has since deleted. */
async function simulateUsage(seed) {
  const random = createRandom(seed);
  const devices = await createSignedInDevices(CLOCK_SKEWS_MS.length);
  devices.forEach(({ adapters }, index) => adapters.clock.advanceTime(CLOCK_SKEWS_MS[index]));
  const typedWords = new Set();
  let wordCount = 0;

  function typeWord() {
    const word = `<${wordCount++}>`;
    typedWords.add(word);
    return word;
  }

  async function pickNote({ db }) {
    // Ids are random, so the order must not depend on them.
    return random.pickItem(
      (await listRecords(db, 'note')).sort((first, second) => first.title - second.title),
    );
  }

  function addNote(device) {
    return device.execute(createNote, { title: String(wordCount), body: typeWord() });
  }

  async function editNote(device) {
    const note = await pickNote(device);
    if (!note) return addNote(device);
    return device.execute(updateRecord, 'note', note.id, { body: `${note.body} ${typeWord()}` });
  }

  async function deleteNote(device) {
    const note = await pickNote(device);
    if (!note) return;
    for (const word of note.body.split(' ')) typedWords.delete(word);
    await device.execute(deleteRecord, 'note', note.id);
  }

  function writeDiary(device) {
    return device.execute(appendDiaryEntry, {
      date: random.pickItem(DIARY_DATES),
      text: typeWord(),
      mood: null,
    });
  }

  function toggleNetwork({ network }) {
    network.isUnreachable = random.getFraction() < 0.4;
  }

  function syncWithFault(device) {
    const fault = random.pickItem([dropResponse, () => editNote(device), () => writeDiary(device)]);
    interceptNextResponse(device, random.pickItem(['/sync/push', '/sync/pull']), fault);
    return device.sync.syncNow();
  }

  const actionWeights = [
    [addNote, 2],
    [editNote, 6],
    [deleteNote, 1],
    [writeDiary, 3],
    [toggleNetwork, 2],
    [syncInOrder, 3],
    [syncWithFault, 4],
  ];
  const actions = actionWeights.flatMap(([action, weight]) => Array(weight).fill(action));
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const elapsedMs = random.pickItem([0, 1, 30_000]);
    for (const { adapters } of devices) adapters.clock.advanceTime(elapsedMs);
    await random.pickItem(actions)(random.pickItem(devices));
  }

  for (const { network } of devices)
    Object.assign(network, { isUnreachable: false, onResponse: undefined });
  await syncInOrder(...devices, ...devices);
  return { devices, typedWords };
}

async function listAllRecords({ db }) {
  const records = await Promise.all(
    RECORD_TYPES.map((type) => selectRecords(db, type, () => undefined)),
  );
  return records.flat().sort((first, second) => first.id.localeCompare(second.id));
}

describe.each([1, 2, 3, 4, 5])('three devices with faults and skewed clocks, seed %i', (seed) => {
  let devices, typedWords;

  beforeAll(async () => {
    ({ devices, typedWords } = await simulateUsage(seed));
  });

  it('converge', async () => {
    const expectedRecords = await listAllRecords(devices[0]);

    for (const device of devices) {
      expect(await getSyncStatus(device)).toMatchObject({ phase: 'synced' });
      expect(await listAllRecords(device)).toEqual(expectedRecords);
    }
  });

  it('keep every typed word in a live record or conflict', async () => {
    const liveRecords = (await listAllRecords(devices[0])).filter(({ deletedAt }) => !deletedAt);
    const storedText = JSON.stringify(liveRecords);

    expect(liveRecords.some((record) => 'supersededRecord' in record)).toBe(true);
    expect([...typedWords].filter((word) => !storedText.includes(word))).toEqual([]);
  });
});
