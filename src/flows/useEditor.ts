import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { confirmDiscard } from '@/components/sheets/confirm';
import { hideToast } from '@/components/ui/toasts';
import { useSaver, type Saver } from './useRun';

/** An editor's Save. Leaving any other way asks first if there are changes. */
export function useEditor(hasChanges: boolean): Saver['save'] {
  const navigation = useNavigation();
  const { save, isSaved } = useSaver();

  // An Undo from before would change the ledger under the form.
  useEffect(hideToast, []);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave = isSaved() || (await confirmDiscard());
    if (mayLeave) navigation.dispatch(data.action);
  });
  return save;
}
