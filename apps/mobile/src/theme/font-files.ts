import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { registerFonts } from '@/platform/fonts';

export function loadFonts(): Promise<void> {
  return registerFonts({
    Figtree500: Figtree_500Medium,
    Figtree700: Figtree_700Bold,
    Figtree800: Figtree_800ExtraBold,
    ...Ionicons.font,
  });
}
