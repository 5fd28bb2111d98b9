import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppearanceSettings } from '../../components/account/AppearanceSettings';
import { HelpLinks } from '../../components/account/HelpLinks';
import { LeagueSettings } from '../../components/account/LeagueSettings';
import { MembershipSettings } from '../../components/account/MembershipSettings';
import { ProfileCard } from '../../components/account/ProfileCard';
import { SettingsGroup } from '../../components/account/SettingsGroup';
import { SignOutButton } from '../../components/account/SignOutButton';
import { AppText } from '../../components/common/AppText';
import { SettingsRow } from '../../components/common/SettingsRow';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';

export function YouScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <TabScreen title={t('common.tabs.you')}>
      <ScrollContent>
        <ProfileCard />
        <LeagueSettings />
        <MembershipSettings />
        <AppearanceSettings />
        <HelpLinks />
        <SettingsGroup title={t('you.groups.account')}>
          <SignOutButton variant="settingsRow" />
          <SettingsRow
            icon="trash"
            label={t('you.deletion.title')}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsGroup>
        <AppText variant="footnote" color="textCaption" style={styles.version}>
          {t('you.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
      </ScrollContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: spacing.sm, textAlign: 'center' },
});
