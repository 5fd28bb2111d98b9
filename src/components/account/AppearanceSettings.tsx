import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { APPEARANCES, useAppearanceStore } from '../../stores/appearanceStore';
import { GroupLabel } from '../common/GroupLabel';
import { SegmentedControl } from '../form/SegmentedControl';

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation();
  const { appearance, setAppearance } = useAppearanceStore();
  return (
    <>
      <GroupLabel title={t('you.groups.appearance')} />
      <SegmentedControl
        label={t('you.groups.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`you.appearance.${value}`) }))}
        value={appearance}
        onChange={setAppearance}
      />
    </>
  );
}
