import { readFile } from 'node:fs/promises';

import { parseCapture } from '@/dev/replay/capture';
import { replay } from '@/dev/replay/replay';

const TIME_FIELDS = ['takenAt', 'createdAt', 'deadline', 'raisedAt', 'countingSince'];

function withIsoTimes(field: string, value: unknown): unknown {
  return TIME_FIELDS.includes(field) && typeof value === 'number'
    ? new Date(value).toISOString()
    : value;
}

/** As the system reads `TZ`: a colon may lead the name, and an empty one means UTC. */
function wearersZoneName(): string {
  const name = process.env.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  return name.replace(/^:/, '') || 'UTC';
}

async function main([file, ...rest]: string[]): Promise<void> {
  if (!file || rest.length > 0) throw new Error('Usage: npm run -s replay -- FILE');
  const packets = parseCapture(await readFile(file, 'utf8'));
  const { contents, skippedLines } = await replay(packets, wearersZoneName());
  for (const line of skippedLines) console.error(`The app skipped a bad frame at line ${line}.`);
  console.log(JSON.stringify(contents, withIsoTimes));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
