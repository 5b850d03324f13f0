import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button';
import { HStack, Stack } from './layout';
import { BAR_GROWTH, LITTLE_GROWTH, Text, TextGrowth } from './text';
import { SPACE, TARGET, themedStyles } from './theme';

const useStyles = themedStyles((theme) => ({
  bar: {
    minHeight: TARGET + SPACE.s,
    paddingRight: SPACE.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.rule,
  },
  words: { paddingVertical: SPACE.xs, paddingRight: SPACE.xs },
  first: { paddingLeft: SPACE.l },
}));

/** `to` names where it leads, beside the arrow. */
export function BackButton({ to }: { to?: string }): ReactNode {
  const navigation = useNavigation();
  return <Button label={to ?? 'Back'} icon={ChevronLeft} iconOnly={!to} kind="quiet" onPress={navigation.goBack} />;
}

interface TitleBarProps {
  title: string;
  detail?: string;
  /** There is no screen to go back to. */
  first?: boolean;
  children?: ReactNode;
}

export function TitleBar({ title, detail, first, children }: TitleBarProps): ReactNode {
  'use memo';
  const styles = useStyles();
  return (
    <HStack gap="none" style={[styles.bar, first && styles.first]}>
      {!first && <BackButton />}
      <Stack grow gap="none" style={styles.words}>
        <Text kind={detail ? 'strong' : 'title'} role="heading" maxFontSizeMultiplier={BAR_GROWTH} numberOfLines={2}>
          {title}
        </Text>
        {!!detail && (
          <Text kind="small" colour="soft" maxFontSizeMultiplier={BAR_GROWTH} numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Stack>
      <TextGrowth value={LITTLE_GROWTH}>{children}</TextGrowth>
    </HStack>
  );
}
