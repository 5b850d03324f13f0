import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { themedStyles } from './theme';

const WIDEST = 1440;

type Pane = 'main' | 'side' | undefined;

const PaneContext = createContext<Pane>(undefined);

const useStyles = themedStyles((theme) => ({
  whole: { flex: 1, width: '100%', maxWidth: WIDEST, alignSelf: 'center' },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1, overflow: 'hidden' },
  side: { borderLeftWidth: 1, borderColor: theme.rule },
}));

interface PanesProps {
  /** Spans both panes. */
  header?: ReactNode;
  children: ReactNode;
  side?: ReactNode;
}

/** Two screens side by side. `children` keep their state as the side comes and goes. */
export function Panes({ header, children, side }: PanesProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.whole}>
      {header}
      <View style={styles.panes}>
        <View style={styles.pane}>
          <PaneContext value={side ? 'main' : undefined}>{children}</PaneContext>
        </View>
        {!!side && (
          <View role="complementary" style={[styles.pane, styles.side]}>
            <PaneContext value="side">{side}</PaneContext>
          </View>
        )}
      </View>
    </View>
  );
}

/** Which of two panes this is in, if there are two. The main one leaves out what the side shows. */
export function usePane(): Pane {
  return use(PaneContext);
}
