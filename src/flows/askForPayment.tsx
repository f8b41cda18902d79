import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/sheets/Sheet';
import { openSheet } from '@/components/sheets/sheetStack';
import { useFormats } from '@/components/ui/formats';
import { showFailure, showToast } from '@/components/ui/toasts';
import { paymentRequest } from '@/domain/clients/paymentRequest';
import type { Account } from '@/domain/payments/account';
import { useStore } from '@/store/hooks';

const DEFAULT_ROW_COUNT = 14;
/** Fits above the keyboard, so that the input scrolls to its own caret. */
const KEYBOARD_ROW_COUNT = 6;

export function askForPayment(open: readonly Account[]): Promise<void> {
  return openSheet<void>((close) => <PaymentRequestSheet open={open} close={close} />);
}

function PaymentRequestSheet({ open, close }: { open: readonly Account[]; close(): void }): ReactNode {
  const { files } = useStore().services;
  const formats = useFormats();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const maxRows = isKeyboardVisible ? KEYBOARD_ROW_COUNT : undefined;
  const { control, getValues } = useForm({ defaultValues: { message: paymentRequest(open, formats) } });

  async function share(): Promise<void> {
    const outcome = await files.shareText(getValues('message')).catch(() => undefined);
    if (!outcome) return showFailure('Couldn’t open the share sheet. Copy the message instead.');
    if (outcome !== 'cancelled') close();
    if (outcome === 'copied') showToast({ text: 'Message copied' });
  }

  return (
    <Sheet
      title="Ask for payment"
      detail="Change anything you like, then choose where to send it."
      close={close}
      action={{ label: 'Share message', icon: 'send', onPress: share }}
    >
      <TextField
        control={control}
        name="message"
        label="Message"
        multiline
        rows={maxRows ?? DEFAULT_ROW_COUNT}
        maxRows={maxRows}
      />
    </Sheet>
  );
}
