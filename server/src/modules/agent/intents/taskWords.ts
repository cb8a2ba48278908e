import { defineWords } from '../text/pattern.js';

export const TASK_NOUN = defineWords('task, todo, (?<! want|need|like|love) to do, chore, errand');
export const TASK_LIST = `(${defineWords('tasks, todos, to dos, chores, errands, reminders, checklist')}|(${TASK_NOUN}|reminder) list|(?<= my) (todo|things? to do|to? list)|(?<= (on|to) the) list $|list of WORD? (things|tasks|chores|reminders|housework|errands|to dos|todos) (i have)? (to WORD)?)`;
export const CALENDAR = defineWords('calendar, calendars, schedule, agenda, planner, itinerary');

export const EVENT_NOUN =
  defineWords(`event, meeting, appointment, interview, conference, party, birthday, anniversary,
  wedding, class, lesson, exam, session, practice, rehearsal, standup, review, presentation, deadline,
  checkup, visit, call, catch up, date night, lunch, dinner, breakfast, brunch, coffee with, drinks,
  dentist, doctor, vet, haircut, physio, gym, workout, yoga`);

/** Verbs that start something a person does, as opposed to a command for a device. */
export const ACTION_VERB =
  defineWords(`buy, pay, call, phone, ring, email, text, message, reply, write, send, post, mail, submit, file,
  finish, prepare, prep, review, draft, plan, study, revise, practice, practise, read, renew, return, pick up, drop off,
  collect, take, bring, get, grab, fetch, clean, tidy, wash, vacuum, mop, iron, water, feed, walk, mow, cook, bake, fix, repair,
  replace, change, paint, pack, print, sign, visit, meet, see, go, attend, book, order, back up, update, check, do, sort, organize,
  organise, empty, defrost, charge, apply, ask, follow up, work on, run, swim, stretch, meditate, exercise, drink, put out, chase`);
