import type { Slots } from '../schemas/draftSchema.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import { DURATION, extractDuration } from '../slots/duration.js';
import { extractRecord, listTaskNames } from '../slots/recordName.js';
import { CREATE_PREFIX, CREATE_VERB, DESIRE } from '../text/commonWords.js';
import type { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';
import type { Intent } from './intent.js';

const POMODORO_SEC = 25 * 60;
const MAX_COUNTDOWN_SEC = 24 * 60 * 60;

const COUNTDOWN = defineWords(
  'timer, countdown, count down, counting down, pomodoro, focus session, focus block, on the clock',
);
const STOPWATCH = defineWords(
  'stopwatch, stop watch, count up, start timing, begin timing, time this, track time, track my time, tracking time, tracking my time, start the clock, clock in',
);
const MODE_PATTERNS = {
  stopwatch: definePattern(STOPWATCH, '^ time (me|my)'),
  countdown: definePattern(COUNTDOWN),
};
const REQUEST = definePattern(
  COUNTDOWN,
  STOPWATCH,
  `^ ${DESIRE}? (start|set a?)? (focus|focusing|time|count|counting) ... ${DURATION}`,
  `${DURATION} (alarm|(is|are) up|(has|have) (passed|elapsed))`,
  `^ start? a? ${DURATION} of? focus`,
  '^ time (me|my)',
);
const LABEL = definePattern(`^ ${CREATE_PREFIX} ${DURATION}? timer`);
const PURCHASE = definePattern('spent|paid|bought');
const POMODORO = definePattern('pomodoro');
const BARE_MINUTES = definePattern('(?<count> INTEGER) (?! am|pm|oclock)');
const REQUEST_WORDS = definePattern(
  `^ (${DESIRE}|${CREATE_VERB})`,
  COUNTDOWN,
  STOPWATCH,
  'focus|focusing|time|task|(work|working) on',
);

function extractDetails(message: Message, context: AgentContext): Slots {
  const statedSec =
    extractDuration(message) ??
    (Number(message.consume(BARE_MINUTES)?.groups.count) * 60 || undefined);
  const durationSec = statedSec ?? (message.has(POMODORO) ? POMODORO_SEC : undefined);
  const timerMode = durationSec === undefined ? message.findKey(MODE_PATTERNS) : 'countdown';
  message.consumeAll(REQUEST_WORDS);
  return { durationSec, timerMode, taskId: extractRecord(message, listTaskNames(context)).id };
}

export function hasTimerLabel(message: Message): boolean {
  return message.has(LABEL);
}

export const startTimerIntent: Intent<'start_timer'> = {
  type: 'start_timer',
  isRequested: (message) => message.has(REQUEST) && !message.has(PURCHASE),
  parseRequest: extractDetails,
  parseFollowUp: extractDetails,

  resolveSlots({ timerMode, durationSec, ...slots }, { openTasks }) {
    const taskId = openTasks.find(({ id }) => id === slots.taskId)?.id ?? null;
    if (timerMode === 'stopwatch') return { mode: timerMode, durationSec: null, taskId };
    if (durationSec && durationSec <= MAX_COUNTDOWN_SEC)
      return { mode: 'countdown', durationSec: Math.ceil(durationSec), taskId };
    return {
      slot: 'durationSec',
      reply:
        durationSec === undefined
          ? 'For how long?'
          : 'A countdown lasts from a second to 24 hours. For how long?',
      suggestions: ['5 minutes', '25 minutes', '1 hour', 'Stopwatch'],
    };
  },
};
