import { Platform } from 'react-native';

import { createDevServices } from '@/dev/entry/devServices';
import type { Host } from '@/dev/entry/host';
import type { DevControls } from '@/dev/panel/controls';
import { createPanelFrame } from '@/dev/panel/PanelFrame';
import { startApp } from '@/startApp';

declare global {
  /** The panel's controls, for a script or the debugger's console. */
  var wristwardDev: DevControls;
}

// Not imported, because the phone's libraries fail on loading in a browser.
const { createHost }: { createHost: () => Host } =
  Platform.OS === 'web' ? require('@/dev/entry/browserHost') : require('@/dev/entry/phoneHost');

const host = createHost();
const { services, controls } = createDevServices(host);

globalThis.wristwardDev = controls;
startApp(services, host.showsPanel ? createPanelFrame(controls) : undefined);
