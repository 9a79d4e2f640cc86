import { configure, fireEvent, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '@/App';
import type { SimulatedPhone } from '@/dev/phone/simulatedPhone';

const shown: SimulatedPhone[] = [];

configure({ asyncUtilTimeout: 45_000 });

beforeEach(() => {
  shown.length = 0;
  // Frames and snapshots arrive when they please, as on a phone, and not inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

function Apps() {
  return shown.map((phone, index) => {
    const { services, session, id } = phone.run();
    return (
      <View key={id} testID={`phone-${index}`}>
        <App services={services} session={session} />
      </View>
    );
  });
}

/** Renders the whole app of one phone beside those already shown. Call it again after a restart. */
export function showApp(phone: SimulatedPhone) {
  const isFirst = shown.length === 0;
  if (!shown.includes(phone)) shown.push(phone);
  // One tree, because Testing Library sends events only to the tree that it rendered last.
  if (isFirst) render(<Apps />);
  else screen.rerender(<Apps />);
  const app = within(screen.getByTestId(`phone-${shown.indexOf(phone)}`));

  async function press(
    name: string | RegExp,
    role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
  ) {
    fireEvent.press(await app.findByRole(role, { name, disabled: false }));
  }

  async function hold(name: string) {
    fireEvent(await app.findByRole('button', { name }), 'longPress');
  }

  async function type(label: string, text: string) {
    fireEvent.changeText(await app.findByLabelText(label), text);
  }

  return { ...app, press, hold, type };
}

export type ShownApp = ReturnType<typeof showApp>;
