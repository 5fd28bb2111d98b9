import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenWebPage } from '../../hooks/webPageHooks';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const PAGE_NAMES = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage();
  return (
    <View style={styles.row}>
      {PAGE_NAMES.map((pageName) => (
        <Touchable
          key={pageName}
          role="link"
          label={t(`common.webPages.${pageName}`)}
          onPress={() => openWebPage(pageName)}
          style={styles.link}
        >
          <AppText variant="label" color="primaryText">
            {t(`common.webPages.${pageName}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xxl },
  link: { justifyContent: 'center' },
});
