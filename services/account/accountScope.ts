import type { Unsubscribe } from '@/services/async/signal';
import type { Services } from '@/services/ports/services';
import type { LocalStore } from '@/services/storage/localStore';

/** What each of a signed-in account's services works with. */
export interface AccountScope extends Services {
  userId: string;
  email: string;
  /** Tells this installation from the account's other phones. */
  phoneId: string;
  local: LocalStore;
  /** Takes what has to stop when the account closes. */
  onClose(...stops: Unsubscribe[]): void;
}
