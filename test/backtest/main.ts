import { runBacktest } from './runBacktest';

const [directory, ...extraArguments] = process.argv.slice(2);

try {
  if (directory === undefined || extraArguments.length > 0) {
    throw new Error('Usage: npm run -s backtest -- DIRECTORY');
  }
  console.log(JSON.stringify(runBacktest(directory), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
