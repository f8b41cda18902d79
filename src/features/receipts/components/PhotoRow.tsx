import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PRO_LOOK } from '@/components/looks';
import { SheetPanel } from '@/components/sheets/SheetPanel';
import { openSheet, type Close } from '@/components/sheets/sheetStack';
import { Badge } from '@/components/ui/Badge';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { useIsPro, useStore } from '@/store/hooks';
import { MARGIN } from '@/theme/shape';
import { usePhotoTaking } from '../hooks/usePhotoTaking';

type Wish = 'replace' | 'remove';

/** `name` is empty for no photo. */
export function PhotoRow({ name, onChange }: { name: string; onChange(name: string): void }): ReactNode {
  const { vault } = useStore().services.files;
  const isPro = useIsPro();
  const takePhoto = usePhotoTaking(onChange);
  const [file, setFile] = useState<{ name: string; uri?: string }>();
  useEffect(() => {
    if (name)
      void vault
        .imageUri(name)
        .catch(() => undefined)
        .then((uri) => setFile({ name, uri }));
  }, [name, vault]);

  async function view(): Promise<void> {
    const wish = await openSheet<Wish>((close) => <PhotoView uri={file?.uri} close={close} />);
    if (wish === 'remove') onChange('');
    if (wish === 'replace') await takePhoto();
  }

  if (!name)
    return (
      <Row isSlim icon="camera" title="Photo" value={!isPro && <Badge {...PRO_LOOK} />} onPress={takePhoto} />
    );
  const thumbnail = file?.uri ? (
    <Image
      alt="Receipt photo"
      aria-label="Receipt photo"
      source={{ uri: file.uri }}
      onError={() => setFile({ name })}
      style={styles.thumbnail}
    />
  ) : (
    <Badge icon="noImage" tone="grey" label="Photo missing" />
  );
  return <Row isSlim icon="camera" title="Photo" value={file?.name === name && thumbnail} onPress={view} />;
}

function PhotoView({ uri, close }: { uri?: string; close: Close<Wish> }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <SheetPanel isTall hasCloseButton title="Receipt photo" close={close}>
      <View style={[styles.view, { paddingBottom: insets.bottom + MARGIN }]}>
        <View style={styles.fill}>
          {uri ? (
            <Image
              aria-label="Receipt photo, full size"
              source={{ uri }}
              resizeMode="contain"
              style={styles.fill}
            />
          ) : (
            <EmptyState
              icon="noImage"
              tone="grey"
              title="This photo is missing"
              detail="Its file is no longer on this phone. The receipt itself is safe."
            />
          )}
        </View>
        <ButtonPair
          other={{ label: 'Remove', icon: 'delete', onPress: () => close('remove') }}
          main={{ label: 'Replace', icon: 'camera', onPress: () => close('replace') }}
        />
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: 10 },
  view: { flex: 1, gap: MARGIN, paddingHorizontal: MARGIN, paddingTop: 6 },
  fill: { flex: 1 },
});
