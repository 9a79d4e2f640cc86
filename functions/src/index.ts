import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { callableInputs as inputs } from '@/domain/callables';
import { type Caller, requireAccount } from '@/functions/src/accounts/caller';
import { eraseAccount, markDeleted } from '@/functions/src/accounts/deletion';
import { signInByCode } from '@/functions/src/accounts/signInByCode';
import { mailCode } from '@/functions/src/accounts/signInCodes';
import { alertOnSilences } from '@/functions/src/alerts/goneQuiet';
import { fanOutOutOfRange } from '@/functions/src/alerts/outOfRange';
import { fanOutSos } from '@/functions/src/alerts/sos';
import { recordSosAnswer } from '@/functions/src/alerts/sosAnswers';
import { checked } from '@/functions/src/callable';
import { leave, revoke } from '@/functions/src/carers/endLink';
import { accept, invite } from '@/functions/src/carers/invitations';
import { createLiveServer, smtpPassword } from '@/functions/src/liveServer';
import { SEND_LIMIT_SECONDS, sendQueuedMail } from '@/functions/src/mail/mailQueue';
import type { Server } from '@/functions/src/server';

const server = createLiveServer();
const secrets = [smtpPassword];

function signedIn<Input>(
  act: (server: Server, caller: Caller, input: Input) => Promise<void>,
): (input: Input, caller: Caller | undefined) => Promise<void> {
  return async (input, caller) => act(server, await requireAccount(server, caller), input);
}

export const requestCode = onCall(
  { secrets },
  checked(inputs.requestCode, ({ email }) => mailCode(server, email)),
);
export const redeemCode = onCall(
  checked(inputs.redeemCode, (emailed, caller) => signInByCode(server, emailed, caller)),
);
export const deleteAccount = onCall(
  checked(inputs.deleteAccount, (_input, caller) => markDeleted(server, caller)),
);

export const inviteCarer = onCall({ secrets }, checked(inputs.inviteCarer, signedIn(invite)));
export const acceptInvitation = onCall(checked(inputs.acceptInvitation, signedIn(accept)));
export const declineInvitation = onCall(checked(inputs.declineInvitation, signedIn(leave)));
export const stopFollowing = onCall(checked(inputs.stopFollowing, signedIn(leave)));
export const revokeCarer = onCall(checked(inputs.revokeCarer, signedIn(revoke)));
export const answerSos = onCall(checked(inputs.answerSos, signedIn(recordSosAnswer)));

export const onAlertCreated = onDocumentCreated(
  { document: 'users/{userId}/alerts/{alertId}', retry: true },
  ({ data }) => fanOutOutOfRange(server, data?.data()),
);

export const onSosEventWritten = onDocumentWritten(
  { document: 'users/{wearerId}/sosEvents/{eventId}', retry: true, timeoutSeconds: 120 },
  ({ params }) => fanOutSos(server, params.wearerId, params.eventId),
);

export const onMailQueued = onDocumentCreated(
  { document: 'mailQueue/{mailId}', retry: true, secrets, timeoutSeconds: SEND_LIMIT_SECONDS },
  ({ params }) => sendQueuedMail(server, params.mailId),
);

export const onAccountDeleted = onDocumentCreated(
  { document: 'deletedAccounts/{userId}', retry: true, timeoutSeconds: 540, memory: '1GiB' },
  ({ params }) => eraseAccount(server, params.userId),
);

export const checkForSilences = onSchedule(
  { schedule: 'every 5 minutes', timeoutSeconds: 240 },
  () => alertOnSilences(server),
);
