import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Stack } from './layout';
import { Press } from './press';
import { Text } from './text';
import { type Colour, SPACE, TARGET, themedStyles } from './theme';
import { LargeText } from './window';

export interface RowProps {
  title: string;
  /** Beside the title, where it leaves the lines below their whole width. */
  tag?: ReactNode;
  detail?: string;
  colour?: Colour;
  icon?: Glyph;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** More lines under the detail. */
  children?: ReactNode;
  /** Buttons of its own, beside the part that `onPress` covers. */
  controls?: ReactNode;
  /** It is what is happening now. */
  current?: boolean;
  onPress?(): unknown;
  onLongPress?(): unknown;
}

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.rule,
  },
  current: { backgroundColor: theme.accentWash },
  body: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: TARGET + SPACE.s,
    paddingVertical: 10,
    paddingHorizontal: SPACE.l,
  },
  wrap: { flexWrap: 'wrap', alignContent: 'center', rowGap: SPACE.xs },
  // With large text, anything that would leave the title under two thirds of the row wraps to its own line.
  largeText: { flexGrow: 1, flexBasis: '66%' },
  title: { maxWidth: '100%' },
  tagged: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
  controls: { flexDirection: 'row', gap: SPACE.xs, paddingRight: SPACE.s, marginLeft: -SPACE.s },
  heading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.m,
    backgroundColor: theme.panel,
    paddingVertical: SPACE.s,
    paddingHorizontal: SPACE.l,
  },
  headingTitle: { flexShrink: 1, minWidth: 0 },
  aside: { flexShrink: 0, maxWidth: '100%' },
}));

/** One ruled line of a list. */
export function Row({
  title,
  tag,
  detail,
  colour,
  icon,
  leading,
  trailing,
  children,
  controls,
  current,
  onPress,
  onLongPress,
}: RowProps): ReactNode {
  'use memo';
  const styles = useStyles();
  const large = use(LargeText);
  const body = large ? [styles.body, styles.wrap] : styles.body;
  const name = (
    <Text kind="strong" colour={colour} style={styles.title}>
      {title}
    </Text>
  );
  const content = (
    <>
      {icon ? <Icon of={icon} colour={colour} /> : leading}
      <Stack grow={!large} gap="none" style={large && styles.largeText}>
        {tag ? (
          <View style={styles.tagged}>
            {name}
            {tag}
          </View>
        ) : (
          name
        )}
        {!!detail && (
          <Text kind="small" colour="soft" numberOfLines={large ? 8 : 4}>
            {detail}
          </Text>
        )}
        {children}
      </Stack>
      {trailing}
    </>
  );
  return (
    <View style={[styles.row, current && styles.current]}>
      {onPress ? (
        <Press pressed="shaded" does={title} onPress={onPress} onLongPress={onLongPress} style={body}>
          {content}
        </Press>
      ) : (
        <View style={body}>{content}</View>
      )}
      {!!controls && <View style={styles.controls}>{controls}</View>}
    </View>
  );
}

export function SectionHeading({ title, aside }: { title: string; aside?: string }): ReactNode {
  'use memo';
  const styles = useStyles();
  const large = use(LargeText);
  return (
    <View style={[styles.heading, large && styles.wrap]}>
      <Text kind="label" colour="soft" role="heading" aria-level={2} numberOfLines={2} style={styles.headingTitle}>
        {title}
      </Text>
      {!!aside && (
        <Text kind="label" colour="soft" style={styles.aside}>
          {aside}
        </Text>
      )}
    </View>
  );
}

/** A name with its value at the right. */
export function Fact({ name, value, colour }: { name: string; value: string | number; colour?: Colour }): ReactNode {
  return (
    <Row
      title={name}
      tag={
        <Text colour={colour} align="right">
          {value}
        </Text>
      }
    />
  );
}
