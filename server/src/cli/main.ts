#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../package.json';

const SERVE_HELP = `
Environment:
  PORT              default 8787
  HOST              default 127.0.0.1; 0.0.0.0 opens it to the network
  KFAN_RATE_LIMIT   requests a minute per client, default 1200; 0 is off
  KFAN_TRUST_PROXY  addresses or CIDR ranges of your proxies, or "loopback"
  KFAN_WEB_DIR      the web build, default ./dist if it holds index.html
  KFAN_LOG          info (default), warn or silent`;

// Each command loads its own modules, so that none waits for another's libraries.
const program = new Command('kfan')
  .description('Plans a day in Korea around the places of a K-pop artist, drama or film.')
  .version(version)
  .showHelpAfterError('Add --help for usage.')
  .addHelpText('afterAll', '\nData is kept in KFAN_DATA_DIR, default ./.kfan.');

program
  .command('serve')
  .description('run the API, and the web build when there is one')
  .addHelpText('after', SERVE_HELP)
  .action(async () => (await import('./serve')).serve());

program
  .command('plan')
  .description('print a day course for an artist, drama or film')
  .argument('<title...>', 'its name in any language, a nickname, or its id')
  .option('--length <length>', 'half or full', 'half')
  .option('--date <date>', 'YYYY-MM-DD, today or tomorrow, in Korea (default: the first open day from tomorrow)')
  .option('--from <place>', 'the airport, city or terminal that you start from', 'Seoul')
  .option('--start <time>', '07:00 to 15:00 (default: 10:00 for a half day, 09:00 for a full one)')
  .option('--seed <number>', 'another number gives other sights, restaurants and cafes')
  .option('--json', 'print the course as POST /plan answers it')
  .addHelpText('after', '\nExample:\n  kfan plan "hometown cha cha cha" --length full --from busan')
  .action(async (words: string[], options) => (await import('./plan')).plan(words.join(' '), options));

const placesCommand = program.command('places').description('fill or move the store of sights, restaurants and cafes');
placesCommand
  .command('sync')
  .description('fetch the places near every fan spot from the tourism service')
  .action(async () => (await import('./sync')).sync());
placesCommand
  .command('import')
  .description('add or update places from a file: all of them, or none if a line is bad')
  .argument('<file>', 'UTF-8 JSON Lines, one place a line')
  .action(async (file: string) => (await import('./places')).importPlaces(file));
placesCommand
  .command('export')
  .description('write every stored place to a file that import reads')
  .argument('<file>', 'replaced only once the export is complete')
  .action(async (file: string) => (await import('./places')).exportPlaces(file));

const photosCommand = program.command('photos').description('review the photos that fans have sent');
photosCommand
  .command('list')
  .description('list the photos waiting for review, oldest first')
  .option('--approved', 'list the published photos instead')
  .option('--json', 'print JSON')
  .action(async (options) => (await import('./photos')).list(options));
photosCommand
  .command('show')
  .description('describe a photo and write it to a file to look at')
  .argument('<id>')
  .option('--out <file>', 'where to write it (default: ID.jpg in a new temporary folder)')
  .action(async (id: string, options) => (await import('./photos')).show(id, options));
photosCommand
  .command('approve')
  .description("publish a photo in its spot's strip")
  .argument('<id>')
  .action(async (id: string) => (await import('./photos')).approve(id));
photosCommand
  .command('reject')
  .description('delete a photo, whether waiting or published')
  .argument('<id>')
  .action(async (id: string) => (await import('./photos')).reject(id));

program.parseAsync().catch((error: Error) => {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
});
