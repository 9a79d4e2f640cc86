import { act, render, screen } from '@testing-library/react-native';

import { Dialog, DialogsHiddenContext } from '@/components/feedback/Dialog';
import { ToastOutlet } from '@/components/feedback/ToastOutlet';
import { AppText } from '@/components/text/AppText';
import { HapticsContext } from '@/hooks/useHaptics';
import { showToast } from '@/stores/toast';

function OpenDialog({ isSosShowing = false }) {
  return (
    <HapticsContext value={jest.fn()}>
      <DialogsHiddenContext value={isSosShowing}>
        <ToastOutlet />
        <Dialog visible title="Add contact" onClose={jest.fn()}>
          <AppText>Name</AppText>
        </Dialog>
      </DialogsHiddenContext>
    </HapticsContext>
  );
}

async function openDialog() {
  render(<OpenDialog />);
  await screen.findByText('Add contact');
}

test('an open dialog steps aside while SOS is showing', async () => {
  await openDialog();

  screen.rerender(<OpenDialog isSosShowing />);

  expect(screen.queryByText('Add contact')).toBeNull();
});

test('the dialog comes back when SOS is over', async () => {
  render(<OpenDialog isSosShowing />);

  screen.rerender(<OpenDialog />);

  expect(await screen.findByText('Add contact')).toBeOnTheScreen();
});

test('a toast shows only once while a dialog is open', async () => {
  await openDialog();

  await act(async () => showToast('Contact saved'));

  expect(screen.getAllByText('Contact saved')).toHaveLength(1);
});
