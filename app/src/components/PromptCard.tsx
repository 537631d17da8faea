import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { Headline } from './Headline';
import { Text } from './Text';
import { tones, type Tone } from './tones';

interface PromptCardProps {
  label: string;
  /** May hold an `<accent>` phrase. */
  title: string;
  description?: string;
  tone?: Tone;
}

/** A tinted card that asks for a decision. Its children are the compact buttons. */
export function PromptCard({
  label,
  title,
  description,
  tone = 'primary',
  children,
}: PropsWithChildren<PromptCardProps>): ReactNode {
  const { colors } = useTheme();
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.card, { backgroundColor: colors[tint] }]}>
      <Text variant="label" color={color}>
        {label}
      </Text>
      <Headline variant="title" accentColor="text">
        {title}
      </Headline>
      {!!description && <Text variant="caption">{description}</Text>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.card, gap: spacing.sm, borderRadius: radii.card },
});
