import { runDevCommand } from './devCommand.js';

await runDevCommand({ preview: 8081, api: 4000, console: 4001 });
