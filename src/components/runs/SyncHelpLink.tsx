import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function SyncHelpLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const label = t('sync.help.title');
  return (
    <Touchable label={label} onPress={() => navigation.navigate('SyncHelp')} style={styles.link}>
      <Icon name="help-circle-outline" size={16} color="primaryText" />
      <AppText variant="label" color="primaryText">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
