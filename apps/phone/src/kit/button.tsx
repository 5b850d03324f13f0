import { type ReactNode, use } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ButtonsWrap } from './button-row';
import { type Glyph, Icon } from './icon';
import { Press } from './press';
import { Text } from './text';
import { type Colour, RADIUS, SPACE, TARGET, useGrounds, useTheme } from './theme';

export interface ButtonProps {
  label: string;
  /** What a screen reader says, where the label alone would not do. */
  spoken?: string;
  onPress(): unknown;
  /** `solid` is a screen's main action. `quiet` has no background. */
  kind?: 'solid' | 'plain' | 'quiet';
  colour?: Colour;
  icon?: Glyph;
  iconOnly?: boolean;
  /** A second line, for what the tap would lead to. */
  note?: string;
  spokenNote?: string;
  noteColour?: Colour;
  /** Keeps room for a long note, so that it stays put as the note changes. */
  tall?: boolean;
  /** The height of Roll, for a tap made without looking. */
  huge?: boolean;
  /** Its share of a row's width. */
  grow?: boolean | number;
  /** Each of several quick taps counts, as on +5. */
  repeats?: boolean;
  selected?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    borderRadius: RADIUS,
    paddingHorizontal: SPACE.m,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grown: { flexBasis: 0, paddingHorizontal: SPACE.xs },
  wrapping: { maxWidth: '100%', paddingVertical: SPACE.xs },
  tall: { minHeight: TARGET + SPACE.l + SPACE.xs },
  huge: { height: 2 * TARGET, flexShrink: 1, borderRadius: 1.5 * RADIUS },
  line: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: 6 },
  label: { flexShrink: 1 },
  note: { fontSize: 12, lineHeight: 14 },
  narrowNote: { fontSize: 11, lineHeight: 11.5 },
  disabled: { opacity: 0.4 },
});

function Spinner({ colour }: { colour: Colour }): ReactNode {
  return <ActivityIndicator color={useTheme()[colour]} aria-hidden />;
}

/** On a narrower screen a tall button's note gets a fourth line in the same height. */
const NARROW = 360;

/** What follows a line break, such as a cost, keeps its line however long the words before it are. */
function Note({ text, tall, colour }: { text: string; tall?: boolean; colour: Colour }): ReactNode {
  const narrow = useWindowDimensions().width < NARROW && tall;
  const parts = text.split('\n');
  const spareLines = (narrow ? 4 : tall ? 3 : 2) - parts.length;
  return parts.map((part, index) => (
    <Text
      key={part}
      kind="smallStrong"
      colour={colour}
      align="center"
      numberOfLines={index === 0 ? 1 + Math.max(0, spareLines) : 1}
      style={narrow ? styles.narrowNote : styles.note}
    >
      {part}
    </Text>
  ));
}

export function Button(props: ButtonProps): ReactNode {
  'use memo';
  const { label, spoken = label, onPress, icon, iconOnly, note, huge, grow, selected, disabled, busy } = props;
  const grounds = useGrounds();
  const wraps = use(ButtonsWrap);
  const kind = selected ? 'solid' : (props.kind ?? 'plain');
  const colour = props.colour ?? (kind === 'plain' ? 'ink' : 'accent');
  const ink = kind === 'solid' ? 'ground' : colour;
  const firstLine = (
    <>
      {busy ? <Spinner colour={ink} /> : icon && <Icon of={icon} colour={ink} size={huge ? 28 : iconOnly ? 24 : 20} />}
      {!iconOnly && (
        <Text kind={huge ? 'title' : 'strong'} colour={ink} align="center" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
      )}
    </>
  );
  // As one element it keeps its identity, so a new `onPress` alone redraws nothing.
  const content = (
    <>
      {' '}
      {note ? <View style={styles.line}>{firstLine}</View> : firstLine}
      {!!note && <Note text={note} tall={props.tall} colour={kind === 'solid' ? ink : (props.noteColour ?? 'soft')} />}
    </>
  );
  return (
    <Press
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={note ? `${spoken}. ${props.spokenNote ?? note}` : spoken}
      aria-checked={selected}
      pressed="dimmed"
      disabled={disabled || busy}
      does={spoken}
      repeats={props.repeats}
      onPress={onPress}
      style={[
        styles.button,
        !note && styles.line,
        kind !== 'quiet' && grounds[kind === 'solid' ? colour : 'panel'],
        !!grow && [wraps ? styles.wrapping : styles.grown, { flexGrow: Number(grow) }],
        props.tall && styles.tall,
        huge && styles.huge,
        disabled && styles.disabled,
      ]}
    >
      {content}
    </Press>
  );
}
