import { LOGINS } from '@/dev/logins';
import { METRO_PORT } from '@/dev/project';
import { lanAddresses } from '@/dev/run/lan';

function phoneAdvice(isOnLan: boolean): string {
  if (!isOnLan) return 'run `npm run dev:lan` instead, which opens all of this to your network';
  const urls = lanAddresses().map((address) => `http://${address}:${METRO_PORT}`);
  return `in the development build, enter ${urls.join(' or ')}`;
}

export function welcome(isOnLan: boolean): string {
  const { wearer, carer, newcomer } = LOGINS;
  return `
Wristward is ready. Ctrl-C stops it.

  In a browser   http://127.0.0.1:${METRO_PORT} (each tab is a phone of its own)
  On a phone     ${phoneAdvice(isOnLan)}

  Wearer         ${wearer.email} / ${wearer.password}
  His carer      ${carer.email} / ${carer.password}
  New account    ${newcomer.email} / ${newcomer.password}
`;
}
