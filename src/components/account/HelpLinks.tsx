import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenWebPage } from '../../hooks/webPageHooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SettingsRow } from '../common/SettingsRow';
import { SettingsGroup } from './SettingsGroup';

const WEB_PAGES = [
  { pageName: 'support', icon: 'help-buoy' },
  { pageName: 'privacy', icon: 'shield-checkmark' },
  { pageName: 'terms', icon: 'document-text' },
] as const;

export function HelpLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openWebPage = useOpenWebPage();
  return (
    <SettingsGroup title={t('you.groups.help')}>
      <SettingsRow
        icon="calculator"
        label={t('scoring.title')}
        onPress={() => navigation.navigate('ScoringGuide')}
      />
      <SettingsRow
        icon="search"
        label={t('sync.help.title')}
        onPress={() => navigation.navigate('SyncHelp')}
      />
      {WEB_PAGES.map(({ pageName, icon }) => (
        <SettingsRow
          key={pageName}
          icon={icon}
          label={t(`common.webPages.${pageName}`)}
          trailingIcon="open-outline"
          onPress={() => openWebPage(pageName)}
        />
      ))}
    </SettingsGroup>
  );
}
