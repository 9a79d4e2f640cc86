import { execSync } from 'node:child_process';

import { chromium } from 'playwright-core';

import { METRO_PORT } from '@/dev/project';
import { CARER, CARER_ANSWERING, CARER_DAYS_LATER } from '@/dev/screenshots/carer';
import { NEWCOMER } from '@/dev/screenshots/newcomer';
import { openPhone, type Phone, type Steps } from '@/dev/screenshots/phone';
import { takePictures } from '@/dev/screenshots/takePictures';
import { WEARER, WEARER_CALLING, WEARER_RECOVERED } from '@/dev/screenshots/wearer';
import { WEARER_SETTINGS } from '@/dev/screenshots/wearerSettings';

const APP_URL = `http://127.0.0.1:${METRO_PORT}/?panel=off`;
const FOLDER = 'screenshots';

async function walk(phone: Phone, steps: Steps): Promise<void> {
  for (const [name, step] of Object.entries(steps)) {
    console.log(name);
    try {
      await step(phone);
    } catch (error) {
      await phone.page.screenshot({ path: `${FOLDER}/stuck.png` });
      throw new Error(`Stuck at ${name}. See ${FOLDER}/stuck.png.`, { cause: error });
    }
    await takePictures(phone.page, FOLDER, name);
  }
}

function exitWith(message: string): never {
  console.error(message);
  process.exit(1);
}

async function main(): Promise<void> {
  await fetch(APP_URL).catch(() => exitWith('The app is not running. Start `npm run dev` first.'));
  const executablePath =
    process.env.CHROMIUM ?? execSync('command -v chromium || true').toString().trim();
  if (!executablePath) exitWith('Put `chromium` on your PATH, or set CHROMIUM to where it is.');

  const browser = await chromium.launch({
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--no-first-run',
    ],
  });
  try {
    const wearer = await openPhone(browser, APP_URL);
    const carer = await openPhone(browser, APP_URL);
    await walk(carer, CARER);
    await walk(wearer, WEARER);
    await walk(wearer, WEARER_SETTINGS);
    await walk(wearer, WEARER_CALLING);
    await walk(carer, CARER_ANSWERING);
    await walk(wearer, WEARER_RECOVERED);
    await walk(carer, CARER_DAYS_LATER);
    await walk(await openPhone(browser, APP_URL), NEWCOMER);
    console.log(`The pictures are in ${FOLDER}/.`);
  } finally {
    await browser.close();
  }
}

void main();
