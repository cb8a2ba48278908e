import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { answerMessage } from '../src/modules/agent/answerMessage.js';
import { SAMPLE_CONTEXT } from './agentContext.js';

const OUT_OF_SCOPE = 'out_of_scope';
const LABELS_BY_INTENT: Record<string, string> = {
  create_reminder: 'create_reminder_or_task',
  create_task: 'create_reminder_or_task',
  create_transaction: 'create_transfer',
};

const rowSchema = z.object({ text: z.string(), expected: z.string(), source: z.string() });
type Result = z.output<typeof rowSchema> & { actual: string };

function classifyText(text: string): string {
  const response = answerMessage({ text, context: SAMPLE_CONTEXT }, new Date());
  if ('query' in response) return `query_${response.query.type}`;
  const intent = response.draft?.intent;
  return intent ? (LABELS_BY_INTENT[intent] ?? intent) : OUT_OF_SCOPE;
}

function printRate(label: string, results: Result[], isCounted: (result: Result) => boolean): void {
  const count = results.filter(isCounted).length;
  console.log(
    `${label}: ${count}/${results.length} (${((100 * count) / results.length).toFixed(2)}%)`,
  );
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { 'show-errors': { type: 'boolean' } },
});
const [corpusPath] = positionals;
if (!corpusPath) throw new Error('Usage: npm run evaluate:agent -- <corpus.jsonl> [--show-errors]');

const results = readFileSync(corpusPath, 'utf8')
  .trim()
  .split('\n')
  .map((line) => rowSchema.parse(JSON.parse(line)))
  .map((row) => ({ ...row, actual: classifyText(row.text) }));
const isCorrect = ({ actual, expected }: Result) => actual === expected;
const isQuery = ({ actual }: Result) => actual.startsWith('query_');
const getDataset = ({ source }: Result) => source.split(':')[0];

if (values['show-errors']) {
  for (const { source, expected, actual, text } of results.filter((result) => !isCorrect(result))) {
    console.log([source, expected, actual, text].join('\t'));
  }
}
const inScope = results.filter(({ expected }) => expected !== OUT_OF_SCOPE);
const outOfScope = results.filter(({ expected }) => expected === OUT_OF_SCOPE);
for (const dataset of new Set(inScope.map(getDataset))) {
  printRate(
    `Correct on in-scope ${dataset} rows`,
    inScope.filter((result) => getDataset(result) === dataset),
    isCorrect,
  );
}
printRate(
  'False proposals on out-of-scope rows',
  outOfScope,
  (result) => !isCorrect(result) && !isQuery(result),
);
printRate('False queries on out-of-scope rows', outOfScope, isQuery);
