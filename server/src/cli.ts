#!/usr/bin/env node
import { StartupError } from './platform/config';

interface Command {
  summary: string;
  load(): Promise<{ run(args: string[]): Promise<void> }>;
}

const commands = new Map<string, Command>([
  [
    'serve',
    {
      summary: 'Serve the API and the browser app (the default)',
      load: () => import('./commands/serve'),
    },
  ],
  [
    'import',
    {
      summary: 'Preview or import a calendar or other spreadsheet (see import --help)',
      load: () => import('./commands/import'),
    },
  ],
  [
    'backup',
    {
      summary: 'Write the database and the media to one file',
      load: () => import('./commands/backup'),
    },
  ],
  [
    'restore',
    {
      summary: 'Read such a file into the embedded database or PostgreSQL',
      load: () => import('./commands/restore'),
    },
  ],
]);

const usage = [
  'Usage: squash-social [command]',
  ...[...commands].map(([name, { summary }]) => `  ${name.padEnd(9)}${summary}`),
].join('\n');

const [name = 'serve', ...args] = process.argv.slice(2);
const command = commands.get(name);

try {
  if (command) await (await command.load()).run(args);
  else if (['help', '--help', '-h'].includes(name)) console.log(usage);
  else throw new StartupError(`There is no command "${name}".\n${usage}`);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
