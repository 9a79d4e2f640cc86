export interface DevLogin {
  userId: string;
  name: string;
  email: string;
  password: string;
  isProven: boolean;
}

const password = 'wristward';

/** The accounts that the seed makes in the Auth emulator. */
export const LOGINS = {
  wearer: {
    userId: 'walter',
    name: 'Walter Hughes',
    email: 'walter@example.com',
    password,
    isProven: true,
  },
  carer: {
    userId: 'clara',
    name: 'Clara Hughes',
    email: 'clara@example.com',
    password,
    isProven: true,
  },
  newcomer: {
    userId: 'nora',
    name: 'Nora Bennett',
    email: 'nora@example.com',
    password,
    isProven: false,
  },
} satisfies Record<string, DevLogin>;
