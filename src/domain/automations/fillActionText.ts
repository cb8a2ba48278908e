import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../records/fieldSchemas';
import { truncateText } from '../text';
import type { Action } from './automation';
import type { TriggerEvent } from './triggerEvent';

/** Replaces in one pass, so an inserted value is never read as a placeholder. */
function insertVariables(text: string, variables: TriggerEvent['variables']): string {
  return text.replace(/\{(\w+)\}/g, (placeholder, name: string) =>
    Object.hasOwn(variables, name) ? (variables[name] ?? '') : placeholder,
  );
}

/** Inserts the event's values, and keeps each text valid however long or empty they are. */
export function fillActionText(
  action: Action,
  { variables }: TriggerEvent,
  fallbackTitle: string,
): Action {
  const fillText = (text: string, maxLength: number) =>
    truncateText(insertVariables(text, variables).trim(), maxLength);
  if (action.type === 'create_transaction')
    return { ...action, note: fillText(action.note, MAX_TEXT_LENGTH) || fallbackTitle };
  const title = fillText(action.title, MAX_TITLE_LENGTH) || fallbackTitle;
  if (action.type === 'create_task') return { ...action, title };
  return { ...action, title, body: fillText(action.body, MAX_TEXT_LENGTH) };
}
