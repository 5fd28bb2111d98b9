import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { OfflineBanner } from '../sync/OfflineBanner';
import { ScreenFrame } from './ScreenFrame';

interface TabScreenProps {
  title: string | ReactElement;
  accessory?: ReactNode;
  children: ReactNode;
}

/** The root of a tab: a large title, the offline banner and the content. */
export function TabScreen({ title, accessory, children }: TabScreenProps): ReactElement {
  return (
    <ScreenFrame hasTabBar>
      <View style={styles.header}>
        {typeof title === 'string' ? (
          <AppText variant="largeTitle" role="heading">
            {title}
          </AppText>
        ) : (
          title
        )}
        {accessory}
      </View>
      <OfflineBanner />
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 60,
    paddingVertical: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
