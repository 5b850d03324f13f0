import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { type Signal, useGrounds } from './theme';

const styles = StyleSheet.create({ tag: { borderRadius: 4, paddingHorizontal: 6, paddingVertical: 3 } });

/** A state in a word. */
export function Tag({ label, colour }: { label: string; colour?: Signal }): ReactNode {
  'use memo';
  const grounds = useGrounds();
  return (
    <View style={[styles.tag, grounds[colour ? `${colour}Wash` : 'panel']]}>
      <Text kind="label" colour={colour ?? 'soft'} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
