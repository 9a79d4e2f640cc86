import { createSerial } from '@/services/async/serial';

/** Android's activity keeps one answer listener, so a second prompt would strand the first. */
export const promptInTurn = createSerial();
