import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { DMSans_800ExtraBold } from '@expo-google-fonts/dm-sans/800ExtraBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { FONT_FAMILIES } from './tokens';

export const FONT_ASSETS = {
  [FONT_FAMILIES.heading]: DMSans_800ExtraBold,
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semiBold]: Inter_600SemiBold,
  [FONT_FAMILIES.mono]: DMMono_500Medium,
  ...Ionicons.font,
};
