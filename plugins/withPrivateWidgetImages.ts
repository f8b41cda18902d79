import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

const AUTHORITY = '${applicationId}.rnwidget.imageprovider';
const LIBRARY_PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const RESTRICTED_PROVIDER = 'app.paidmark.widget.LauncherImageProvider';
const SOURCE_PATH = 'plugins/LauncherImageProvider.java';
const OUTPUT_PATH = 'app/src/main/java/app/paidmark/widget/LauncherImageProvider.java';

/** Expo's manifest type omits `provider` elements. */
type Application = AndroidConfig.Manifest.ManifestApplication & {
  provider?: { $: Record<string, string> }[];
};

function replaceImageProvider(application: Application): void {
  // Prebuild can run on an existing manifest, which already contains both elements.
  const otherProviders = (application.provider ?? []).filter(
    ({ $ }) => $['android:authorities'] !== AUTHORITY,
  );
  application.provider = [
    ...otherProviders,
    { $: { 'android:name': LIBRARY_PROVIDER, 'android:authorities': AUTHORITY, 'tools:node': 'remove' } },
    {
      $: {
        'android:name': RESTRICTED_PROVIDER,
        'android:authorities': AUTHORITY,
        'android:exported': 'true',
      },
    },
  ];
}

/** react-native-android-widget serves widget images to every installed app. This substitutes a provider that checks the caller. */
const withPrivateWidgetImages: ConfigPlugin = (config) => {
  const configWithProvider = withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    replaceImageProvider(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults));
    return mod;
  });
  return withDangerousMod(configWithProvider, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(path.join(projectRoot, SOURCE_PATH), path.join(platformProjectRoot, OUTPUT_PATH));
      return mod;
    },
  ]);
};

export default withPrivateWidgetImages;
