import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { createForegroundService } from '@/platform/notifee/foregroundService';
import { reportError } from '@/platform/reportError';
import type { Background } from '@/services/ports/phone';

// Phones remember a task's first registration, so another interval needs another name.
const TASK_NAME = 'wristward-wake-up';
const SHORTEST_INTERVAL_MIN = 15;

function defineTask(task: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await task();
      return BackgroundTaskResult.Success;
    } catch (error) {
      reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: SHORTEST_INTERVAL_MIN }).catch(reportError);
}

export function createBackground(): Background {
  if (Platform.OS === 'android') return { defineTask, ...createForegroundService() };

  // iOS needs no asking: its Bluetooth background mode wakes the app for the bracelet.
  return {
    defineTask,
    stayAwake: () => Promise.resolve(),
    allowSleep: () => Promise.resolve(),
    isKeptAwake: () => true,
  };
}
