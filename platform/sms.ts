import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

import type { SmsComposer } from '@/services/ports/phone';

export const smsComposer: SmsComposer = {
  isAvailable: isAvailableAsync,
  async open(phones, message) {
    await sendSMSAsync(phones, message);
  },
};
