import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme';

interface ScreenFrameProps {
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  children: ReactNode;
}

/** The page background. It keeps its children clear of the system bars and the keyboard. */
export function ScreenFrame({ hasTabBar = false, children }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView edges={hasTabBar ? ['top'] : ['top', 'bottom']} style={styles.page}>
      {/* Android draws edge to edge and does not resize the window, so it needs the padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  content: { flex: 1 },
}));
