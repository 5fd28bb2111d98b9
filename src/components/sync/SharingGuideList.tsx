import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../hooks/contextHooks';
import { useHealthStoreName } from '../../hooks/healthHooks';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { GroupLabel } from '../common/GroupLabel';
import { Icon } from '../common/Icon';
import { Separator } from '../common/Separator';
import { Touchable } from '../common/Touchable';

/** How to make common running apps write to this phone's health store. */
export function SharingGuideList(): ReactElement {
  const { t } = useTranslation();
  const { storeKind } = useAdapters().healthReader;
  const storeName = useHealthStoreName();
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const guides = t(`sync.help.guides.${storeKind}`, { returnObjects: true });
  return (
    <>
      <GroupLabel title={t('sync.help.guides.title')} />
      <AppText color="textSecondary">{t('sync.help.guides.intro', { storeName })}</AppText>
      <Card variant="list">
        {guides.map(({ appName, steps }, index) => {
          const isExpanded = index === expandedIndex;
          return (
            <Fragment key={appName}>
              {index > 0 && <Separator />}
              <Touchable
                label={appName}
                aria-expanded={isExpanded}
                onPress={() => setExpandedIndex(isExpanded ? null : index)}
                style={styles.row}
              >
                <AppText variant="rowTitle" style={styles.appName}>
                  {appName}
                </AppText>
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textCaption" />
              </Touchable>
              {isExpanded && (
                <AppText color="textSecondary" style={styles.steps}>
                  {steps}
                </AppText>
              )}
            </Fragment>
          );
        })}
      </Card>
      <AppText variant="footnote" color="textCaption">
        {t('sync.help.deadline')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  appName: { flex: 1 },
  steps: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
});
