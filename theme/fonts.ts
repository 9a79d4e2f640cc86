import Ionicons from '@expo/vector-icons/Ionicons';
import { Epilogue_400Regular } from '@expo-google-fonts/epilogue/400Regular';
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import { Rajdhani_700Bold } from '@expo-google-fonts/rajdhani/700Bold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';

/** For `useFonts`. The icons load with the text so that they never pop in late. */
export const fonts = {
  ...Ionicons.font,
  Epilogue_400Regular,
  Onest_400Regular,
  Onest_500Medium,
  Onest_600SemiBold,
  Onest_700Bold,
  Rajdhani_700Bold,
  Sora_700Bold,
};
