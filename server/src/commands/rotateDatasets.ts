import { rotateAllDatasetIds } from '../modules/sync/syncQueries.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(rotateAllDatasetIds);
