import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';

import { App } from '@/App';
import type { Services } from '@/services/ports/services';
import { startServices } from '@/services/startServices';

/** The services start here and not in a component, because a background launch mounts none. */
export function startApp(
  services: Services,
  Frame: ComponentType<PropsWithChildren> = Fragment,
): void {
  const session = startServices(services);
  preventAutoHideAsync().catch(services.reportError);
  registerRootComponent(() => (
    <Frame>
      <App services={services} session={session} />
    </Frame>
  ));
}
