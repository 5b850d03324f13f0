import { takesOf } from '@shootday/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SectionHeading, SPACE, Stack, Text } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { TakeRow } from './take-row';

// A height of its own, so that a new take does not move the countdown.
const styles = StyleSheet.create({ log: { height: 250, marginTop: SPACE.l } });

/** A shot's takes, the latest first. */
export function LatestTakes({ shotId }: { shotId: string }): ReactNode {
  const takes = takesOf(useDay(), shotId).reverse();
  return (
    <Stack gap="none" style={styles.log}>
      <SectionHeading title="Takes" />
      <ScrollView>
        {takes.map((take) => (
          <TakeRow key={take.id} take={take} />
        ))}
        {takes.length === 0 && (
          <Stack padded>
            <Text colour="soft">Each take that you roll shows here.</Text>
          </Stack>
        )}
      </ScrollView>
    </Stack>
  );
}
