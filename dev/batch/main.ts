// Runs the jobs of a JSON file without the screens, and prints one JSON line for each.
import { readFileSync } from 'node:fs';

import { batchJobSchema, runBatchJob } from './runBatchJob';
import { launchChromium } from '../node/chromium';
import { openHeadlessApp } from '../node/headlessApp';

async function runBatch(jobsPath: string | undefined): Promise<void> {
  if (!jobsPath) throw new Error('Usage: npm run --silent batch -- <jobs.json>');
  const jobs = batchJobSchema.array().parse(JSON.parse(readFileSync(jobsPath, 'utf8')));
  const browser = await launchChromium();
  try {
    const app = await openHeadlessApp(browser);
    for (const job of jobs) console.log(JSON.stringify(await runBatchJob(app, job)));
    await app.close();
  } finally {
    await browser.close();
  }
}

runBatch(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
