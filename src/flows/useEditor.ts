import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '@/components/sheets/confirm';
import { useSaver, type Saver } from './useRun';

/** An editor's Save. Leaving any other way asks first if there are changes. */
export function useEditor(hasChanges: boolean): Saver['save'] {
  const navigation = useNavigation();
  const { save, isTaken } = useSaver();

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isTaken() ||
      (await confirm({
        title: 'Discard your changes?',
        detail: 'What you entered here has not been saved.',
        yes: 'Discard',
        no: 'Keep editing',
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });
  return save;
}
