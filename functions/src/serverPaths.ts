/** The collections that no phone can read or write. */
export const serverPaths = {
  deletedAccounts: 'deletedAccounts',
  reclaimedAccounts: 'reclaimedAccounts',
  signInCodes: 'signInCodes',
  mailQueue: 'mailQueue',
  jobs: 'jobs',
  /** What a wearer's carers have been told, by the id of their Alerts. */
  fanOuts: (wearerId: string): string => `users/${wearerId}/fanOuts`,
  /** Kept under the user or sign-in code that they limit, and deleted with it. */
  rateLimits: (ownerPath: string): string => `${ownerPath}/rateLimits`,
};
