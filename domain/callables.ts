import { z } from 'zod';

import { codeSchema, emailSchema } from '@/domain/account/credentials';

const idSchema = z.string().regex(/^[\w-]{1,128}$/);
const aboutWearer = z.object({ wearerId: idSchema });

/** Each callable Cloud Function's input. The app's forms use the same field rules. */
export const callableInputs = {
  requestCode: z.object({ email: emailSchema }),
  redeemCode: z.object({ email: emailSchema, code: codeSchema }),
  inviteCarer: z.object({ email: emailSchema }),
  revokeCarer: z.object({ email: emailSchema }),
  acceptInvitation: aboutWearer,
  declineInvitation: aboutWearer,
  stopFollowing: aboutWearer,
  answerSos: aboutWearer.extend({ sosEventId: idSchema }),
  deleteAccount: z.object({}),
};

export interface RedeemedCode {
  token: string;
  /** The address was unproven, so whoever set its password has lost it. */
  passwordEnded: boolean;
}

export type CallableName = keyof typeof callableInputs;
export type CallableInput<Name extends CallableName> = z.infer<(typeof callableInputs)[Name]>;
export type CallableOutput<Name extends CallableName> = Name extends 'redeemCode'
  ? RedeemedCode
  : void;
