import { messageOf } from '@shootday/core';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { version } from '../../../package.json';

function portNumber(text: string): number {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65535)
    throw new InvalidArgumentError('A port is a number from 1 to 65535.');
  return port;
}

const data = new Option('--data <dir>', 'the folder that holds the database, files and keys').env('SHOOTDAY_DATA');
const program = new Command('shootday').description('Runs a film or event shoot day from a phone.').version(version);

function dataCommand(usage: string, description: string): Command {
  return program.command(usage).description(description).addOption(data);
}

// Each command loads its own code, so that a quick one does not wait for the server's.
dataCommand('start', 'serve the API, the planner and the phone app')
  .addOption(new Option('--port <port>', 'the port to serve on').argParser(portNumber).default(4700))
  .option('--lan', 'let other devices on this network connect')
  .option('--new-keys', 'go on with new keys if the data folder has lost its own')
  .option('--demo', 'use a separate data folder, filled with sample shoots and members')
  .action(async (options) => (await import('./start')).start(options));

program
  .command('read <file>')
  .description('print how a spreadsheet, document, vCard or screenplay would be imported, as JSON')
  .addOption(
    new Option('--as <kind>', 'what the file holds')
      .choices(['crew', 'shots', 'schedule', 'budget', 'script', 'locations'])
      .makeOptionMandatory(),
  )
  .option('--sheet <name>', 'the sheet of a workbook, if not the one that fits best')
  .option('--charset <name>', 'the character set of a text file that is not Unicode, such as cp1252')
  .option('--currency <code>', 'the currency of a budget', 'USD')
  .option('--date <date>', 'the day of the shoot, on which ages are counted (default: today)')
  .action(async (file, options) => (await import('./read')).read(file, options));

dataCommand('workspace', 'print a one-time link that creates another workspace').action(async (options) =>
  (await import('./members')).printWorkspaceLink(options),
);

dataCommand('code <email>', 'print a sign-in code for a member, for when mail is down').action(async (email, options) =>
  (await import('./members')).printCode(email, options),
);

dataCommand('backup <file>', 'write the database, files and keys to one archive, while the server runs or not').action(
  async (file, options) => (await import('./backup/commands')).backupCommand(file, options),
);

dataCommand('restore <file>', 'put a backup back, with the server stopped')
  .option('--replace', 'overwrite what is there, after backing it up')
  .option('--yes', 'let all the backup’s members sign in, without asking')
  .action(async (file, options) => (await import('./backup/commands')).restoreCommand(file, options));

dataCommand('mail', 'send or discard the mail that a restore paused, or retry what the mail server put off')
  .addArgument(new Argument('<verdict>').choices(['send', 'discard', 'retry']))
  .action(async (verdict, options) => (await import('./backup/commands')).mailCommand(verdict, options));

dataCommand('doctor', 'check the database, disk, mail, public address, backups and zone table').action(
  async (options) => (await import('./doctor')).doctor(options),
);

dataCommand('shard', 'shard the database of MONGODB_URL by workspace').action(async () =>
  (await import('./shard')).shard(),
);

try {
  await program.parseAsync();
} catch (error) {
  console.error(messageOf(error));
  process.exit(1);
}
