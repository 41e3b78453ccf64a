import { describeSettings, readSettings, StartError, startServer } from './index';

async function serve(): Promise<void> {
  const server = await startServer(readSettings(process.env));
  let closing: Promise<void> | undefined;
  // Ctrl-C can arrive twice: from the terminal, and passed on by a launcher.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (closing ??= server.close()));
  console.log(`Growth Journal is running at ${server.url}`);
}

function printHelp(): void {
  console.log('Serves the Growth Journal API and browser build. Settings are environment variables:\n');
  for (const { name, description } of describeSettings()) console.log(`  ${name.padEnd(26)}${description}`);
}

try {
  const args = process.argv.slice(2);
  if (args.includes('--help') || args.includes('-h')) printHelp();
  else if (args.length > 0)
    throw new StartError(`Unknown argument ${args[0]}. Settings are environment variables; --help lists them.`);
  else await serve();
} catch (error) {
  if (!(error instanceof StartError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
