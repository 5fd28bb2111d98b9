import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { OfflineBanner } from '../sync/OfflineBanner';
import { ScreenFrame } from './ScreenFrame';

interface StackScreenProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** A pushed screen: a back button, a centered title, the offline banner and the content. */
export function StackScreen({ title, subtitle, children }: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titles}>
          <AppText variant="heading" role="heading" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textCaption">
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      <OfflineBanner />
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  titles: { flex: 1, alignItems: 'center', marginRight: MIN_TOUCH_SIZE },
});
