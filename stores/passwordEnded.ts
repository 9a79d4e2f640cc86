import { create } from 'zustand';

/** True from a code sign-in that ended the account's password until the user has been told. */
export const usePasswordEnded = create<boolean>(() => false);
