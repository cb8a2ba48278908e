import { migrateDatabase } from '../db/database.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(migrateDatabase);
