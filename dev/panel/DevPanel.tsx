import { useState, type ReactElement } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { ErrorNotice } from '../../src/components/common/ErrorNotice';
import { IconButton } from '../../src/components/common/IconButton';
import { ScreenFrame } from '../../src/components/layout/ScreenFrame';
import { ScrollContent } from '../../src/components/layout/ScrollContent';
import type { SessionManager } from '../../src/services/sessionManager';
import { createThemedStyles, SCREEN_MARGIN, spacing } from '../../src/theme';
import { DeviceControls } from './DeviceControls';
import { advanceToNextWeek, recordWorkout, resetDeviceAndServer } from './panelActions';
import { WorkoutForm } from './WorkoutForm';

interface DevPanelProps {
  sessionManager: SessionManager;
}

/** A bar above the app, in the layout flow so that it covers nothing, and the panel that it opens. */
export function DevPanel({ sessionManager }: DevPanelProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function closeAfterAction(action: Promise<void>): void {
    setErrorMessage(null);
    action.then(
      () => setIsOpen(false),
      (error: Error) => setErrorMessage(`The dev server request failed: ${error.message}`),
    );
  }

  return (
    <SafeAreaView edges={['top']} style={styles.bar}>
      <Pressable
        role="button"
        aria-label="Open dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.barButton}
      >
        <AppText variant="tag" color="textSecondary">
          DEV PANEL
        </AppText>
      </Pressable>
      <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <SafeAreaProvider>
          <ScreenFrame>
            <View style={styles.header}>
              <AppText variant="title">Dev panel</AppText>
              <IconButton icon="close" label="Close dev panel" onPress={() => setIsOpen(false)} />
            </View>
            <ScrollContent>
              {errorMessage !== null && <ErrorNotice message={errorMessage} />}
              <WorkoutForm onSubmit={(details) => closeAfterAction(recordWorkout(details))} />
              <DeviceControls sessionManager={sessionManager} />
              <Button
                label="Advance to next week"
                variant="tonal"
                isCompact
                onPress={() => closeAfterAction(advanceToNextWeek(sessionManager))}
              />
              <Button
                label="Reset phone and server"
                variant="destructive"
                isCompact
                onPress={() => closeAfterAction(resetDeviceAndServer(sessionManager))}
              />
            </ScrollContent>
          </ScreenFrame>
        </SafeAreaProvider>
      </Modal>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { backgroundColor: palette.trackBackground },
  barButton: { alignItems: 'center', paddingVertical: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
  },
}));
