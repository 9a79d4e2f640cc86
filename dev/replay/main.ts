import { readFile } from 'node:fs/promises';

import { parseCapture } from '@/dev/replay/capture';
import { replay } from '@/dev/replay/replay';

const TIME_FIELDS = ['takenAt', 'createdAt', 'deadline', 'raisedAt', 'countingSince'];

function withIsoTimes(field: string, value: unknown): unknown {
  return TIME_FIELDS.includes(field) && typeof value === 'number'
    ? new Date(value).toISOString()
    : value;
}

async function main([file, ...rest]: string[]): Promise<void> {
  if (!file || rest.length > 0) throw new Error('Usage: npm run -s replay -- FILE');
  const zoneName = process.env.TZ || Intl.DateTimeFormat().resolvedOptions().timeZone;
  const packets = parseCapture(await readFile(file, 'utf8'));
  console.log(JSON.stringify(await replay(packets, zoneName), withIsoTimes));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
