import { BackHandler, Keyboard } from 'react-native';

/** Android's back button closes a sheet before it leaves a screen, because the latest handler is asked first. */
export function onDismissKey(dismiss: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => subscription.remove();
}

/** Returns a function that gives the focus back. */
export function takeFocus(): () => void {
  Keyboard.dismiss();
  return Keyboard.dismiss;
}
