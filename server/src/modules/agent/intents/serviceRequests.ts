import type { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';

const LOOKUP = defineWords(
  'know, find, recommend, suggest, suggestions, update me, headlines, stock price, weather, forecast, temperature, rain, news, traffic, directions',
);
const DEVICE = defineWords(
  'playlist, song, this station, radio, lights, volume, alarm, robot, roomba, vacuum cleaner, thermostat, contacts, contact list, contact lists',
);
const LEAVE = defineWords(
  'pto, vacation request, vacation days, vacation time, time off, day off, days off',
);
const RIDE = defineWords('uber, taxi, cab, ride, train');

const SERVICE_REQUEST = definePattern(
  `${LOOKUP}|${DEVICE}|${LEAVE}`,
  '^ (play|turn|tweet)|(reservation|reservations|table) (for|at)|reserve (a|me)',
  'buy a? WORD? ticket|on (facebook|twitter|instagram)|to (hear|listen)',
  'i (am|will be) (traveling|travelling)',
  `(book|get|need|rent|order|call|schedule) me? (a|an) WORD{0,2} (flight|hotel|room|car|table|ticket|rental|${RIDE})`,
  '(make|place) a phone? call|(order|get|buy) (me|everything)|to rent (a|the)',
  '(send|text|email|reply) ... (that (i|we)|saying|tell (him|her|them)|i (will|am))',
  '(check|read) (my|the)? new? (email|emails|mail|inbox|time)',
  '(make|brew|start|prepare) me? (a|my|some|the)? (cup of)? coffee',
);

/** Whether the message resembles a task, but expects the agent to operate a service or a device. */
export function isServiceRequest(message: Message): boolean {
  return message.has(SERVICE_REQUEST);
}
