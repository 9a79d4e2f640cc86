import type { Browser, Page } from 'playwright-core';

import type { Fault } from '@/dev/entry/faults';
import type { DevLogin } from '@/dev/logins';
import { SECOND_MS } from '@/domain/time/durations';

type Name = string | RegExp;

/** A browser tab, used the way a person uses a phone. */
export interface Phone {
  page: Page;
  press(name: Name, role?: 'button' | 'tab' | 'radio'): Promise<void>;
  hold(name: string): Promise<void>;
  type(label: string, text: string): Promise<void>;
  see(text: Name): Promise<void>;
  signIn(login: DevLogin): Promise<void>;
  setFault(fault: Fault, isOn: boolean): Promise<void>;
}

/** Each step leads on from the one before, to the picture that it is named after. */
export type Steps = Record<string, (phone: Phone) => Promise<unknown>>;

// Longer than a measurement takes to time out.
const PATIENCE_MS = 90 * SECOND_MS;

export async function openPhone(browser: Browser, url: string): Promise<Phone> {
  const page = await browser.newPage({ reducedMotion: 'reduce' });
  page.setDefaultTimeout(PATIENCE_MS);
  page.on('pageerror', (error) => fail(error.message));
  page.on('console', (message) => message.type() === 'error' && fail(message.text()));
  // Cuts Metro's socket, or saving a file would reload the app in the middle of a walk.
  await page.routeWebSocket(/./, () => undefined);
  await page.goto(url);

  const phone: Phone = {
    page,
    press: (name, role = 'button') => page.getByRole(role, { name, exact: true }).first().click(),
    hold: (name) => page.getByRole('button', { name, exact: true }).click({ delay: SECOND_MS }),
    type: (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text),
    see: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    async signIn({ email, password }) {
      await phone.type('Email', email);
      await phone.type('Password', password);
      await phone.press('Sign in');
    },
    setFault: (fault, isOn) =>
      page.evaluate((flip) => wristwardDev.faults[flip.fault].set(flip.isOn), { fault, isOn }),
  };
  return phone;
}

function fail(message: string): void {
  console.error(`The app logged an error: ${message}`);
  process.exitCode = 1;
}
