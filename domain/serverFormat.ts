const SERVER_FORMAT = 1;

/** Every Firestore document says which format it is in, so that a later release can migrate it. */
export function withFormat(fields: object): object {
  return { format: SERVER_FORMAT, ...fields };
}
