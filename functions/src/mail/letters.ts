import type { CareLink } from '@/domain/account/careLink';
import { CODE_LIFETIME_MIN, type EmailedCode, signInLink } from '@/domain/account/credentials';
import type { Letter } from '@/functions/src/mail/mailer';

// Mail is not private, so no letter holds a reading or names its metric.

function letter(subject: string, ...paragraphs: string[]): Letter {
  return { subject, text: paragraphs.join('\n\n') };
}

export function codeLetter(emailed: EmailedCode): Letter {
  return letter(
    'Your Wristward code',
    `Your Wristward code is ${emailed.code}`,
    `Enter it in the app, or open this link on your phone:\n${signInLink(emailed)}`,
    `It works once, for ${CODE_LIFETIME_MIN} minutes. Do not share it with anyone.`,
    'If you did not ask for it, you can ignore this email.',
  );
}

export function invitationLetter({ wearerName, wearerEmail, carerEmail }: CareLink): Letter {
  const wearer = wearerName === wearerEmail ? wearerEmail : `${wearerName} (${wearerEmail})`;
  return letter(
    `${wearerName} invited you to follow them on Wristward`,
    `${wearer} would like you to see their bracelet’s readings and be told if they need help.`,
    `To accept, sign in to the Wristward app as ${carerEmail} and open WeCare.`,
    'If you do not know this person, you can ignore this email.',
  );
}

export function outOfRangeLetter(wearerName: string): Letter {
  return letter(
    `${wearerName} has a reading out of range`,
    `A reading for ${wearerName} is outside their limits. Open Wristward to see it.`,
    'You get at most one of these emails an hour about each person. You can turn them off in Settings.',
  );
}

export function goneQuietLetter(wearerName: string, alertText: string): Letter {
  return letter(
    `${wearerName} has gone quiet`,
    alertText,
    'Their bracelet or phone may be off, flat or out of range. You may want to check on them.',
  );
}

export function sosLetter(wearerName: string, alertText: string): Letter {
  return letter(
    `SOS: ${wearerName} needs help`,
    alertText,
    'Call them now. If you cannot reach them, call the emergency services.',
    'Open Wristward to let them know that you are on it.',
  );
}

export function sosUpdateLetter(wearerName: string, alertText: string): Letter {
  return letter(`SOS update from ${wearerName}`, alertText);
}
