import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, getMemberColorNames, radii, useTheme } from '@/theme';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  memberIndex: number | null;
  photo?: ImageSource | null;
  size?: number;
}

/** A member's photo over their initial, which shows while the photo is missing or loading. */
export function Avatar({ name, memberIndex, photo, size = 40 }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const { color, tint } = getMemberColorNames(memberIndex);
  const [initial] = name.trim().toUpperCase();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[tint] }]}
    >
      <Text
        color={color}
        allowFontScaling={false}
        style={{ fontFamily: fonts.serif, fontSize: size * 0.46, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
      {photo && <Image source={photo} alt="" transition={150} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
