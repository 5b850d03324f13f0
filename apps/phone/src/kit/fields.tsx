import { pick, searchable } from '@shootday/core';
import Search from 'lucide-react-native/icons/search';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, use, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Button } from './button';
import { Icon } from './icon';
import { HStack, Stack } from './layout';
import { Press } from './press';
import { Text, TextGrowth } from './text';
import { DARK, DIMMED, RADIUS, SPACE, TARGET, themedStyles, useTheme } from './theme';

const useStyles = themedStyles((theme) => ({
  input: {
    minHeight: TARGET,
    borderWidth: 1,
    borderColor: theme.soft,
    borderRadius: RADIUS,
    padding: SPACE.m,
    fontSize: 17,
    color: theme.ink,
  },
  long: { minHeight: 2 * TARGET, textAlignVertical: 'top' },
  wrong: { borderColor: theme.red },
  search: {
    flex: 1,
    minWidth: 0,
    borderColor: theme.panel,
    backgroundColor: theme.panel,
    paddingHorizontal: TARGET - SPACE.xs,
  },
  searchIcon: { position: 'absolute', left: SPACE.m, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
  tick: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, minHeight: TARGET },
  tickLabel: { flex: 1, minWidth: 0, paddingVertical: SPACE.xs },
  choice: {
    flexGrow: 1,
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    backgroundColor: theme.panel,
  },
  chosen: { backgroundColor: theme.ink },
  disabled: { opacity: DIMMED },
}));

function Input(props: TextInputProps): ReactNode {
  const theme = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={use(TextGrowth)}
      placeholderTextColor={theme.soft}
      keyboardAppearance={theme === DARK ? 'dark' : 'light'}
      {...props}
      style={[useStyles().input, props.style]}
    />
  );
}

export interface FieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
}

export function Field({ label, error, ...props }: FieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Text kind="smallStrong" colour="soft">
        {label}
      </Text>
      <Input aria-label={label} {...props} style={[props.multiline && styles.long, !!error && styles.wrong]} />
      {!!error && (
        <Text kind="small" colour="red" role="alert">
          {error}
        </Text>
      )}
    </Stack>
  );
}

interface Controlled<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function SearchField({ label, value, onChange }: Controlled<string>): ReactNode {
  'use memo';
  const styles = useStyles();
  return (
    <HStack>
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.search}
      />
      <View style={styles.searchIcon}>
        <Icon of={Search} colour="soft" />
      </View>
      {!!value && (
        <View style={styles.clear}>
          <Button label="Clear the search" icon={X} iconOnly kind="quiet" colour="soft" onPress={() => onChange('')} />
        </View>
      )}
    </HStack>
  );
}

export function TickBox({ label, value, onChange, disabled }: Controlled<boolean> & { disabled?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Press
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      pressed="dimmed"
      onPress={() => onChange(!value)}
      style={[styles.tick, disabled && styles.disabled]}
    >
      <Icon of={value ? SquareCheck : Square} colour={value ? 'accent' : 'soft'} size={26} />
      <Text style={styles.tickLabel}>{label}</Text>
    </Press>
  );
}

function Option({ label, chosen, onPress }: { label?: string; chosen: boolean; onPress(): void }): ReactNode {
  'use memo';
  const styles = useStyles();
  return (
    <Press
      role="radio"
      aria-checked={chosen}
      pressed="dimmed"
      onPress={onPress}
      style={[styles.choice, chosen && styles.chosen]}
    >
      <Text kind="smallStrong" align="center" colour={chosen ? 'ground' : 'ink'}>
        {label}
      </Text>
    </Press>
  );
}

interface ChoiceProps<Value extends string> extends Omit<Controlled<Value>, 'value'> {
  value: Value | undefined;
  options: Partial<Record<Value, string>>;
}

/** One of a few. `options` gives each value its label. */
export function Choice<Value extends string>({ label, value, onChange, options }: ChoiceProps<Value>): ReactNode {
  'use memo';
  return (
    <HStack wrap gap="xs" role="radiogroup" aria-label={label}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Option key={option} label={options[option]} chosen={option === value} onPress={() => onChange(option)} />
      ))}
    </HStack>
  );
}

const SEARCHED_FROM = 25;
const MATCHES_SHOWN = 6;

/** A choice under its label. One of many, such as a whole crew, is found by typing. */
export function ChoiceField<Value extends string>({
  error,
  options,
  ...choice
}: ChoiceProps<Value> & { error?: string }): ReactNode {
  const [query, setQuery] = useState('');
  const all = Object.keys(options) as Value[];
  const searched = all.length >= SEARCHED_FROM;
  const matches = searched ? searchable(all, (option) => options[option] ?? '')(query).slice(0, MATCHES_SHOWN) : all;
  const shown = all.filter((option) => option === choice.value || matches.includes(option));
  return (
    <Stack gap="xs">
      <Text kind="smallStrong" colour={error ? 'red' : 'soft'} role={error ? 'alert' : undefined}>
        {error ?? choice.label}
      </Text>
      {searched && <SearchField label={`Find among ${all.length}`} value={query} onChange={setQuery} />}
      <Choice {...choice} options={pick(options, shown)} />
      {searched && matches.length === 0 && <Text colour="soft">Nothing matches.</Text>}
    </Stack>
  );
}
