import { MuseoModerno_700Bold } from '@expo-google-fonts/museomoderno/700Bold';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';

export const FONT_FILES = { MuseoModerno_700Bold, PlusJakartaSans_500Medium, PlusJakartaSans_700Bold };
