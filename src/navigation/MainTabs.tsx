import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { YouScreen } from '../screens/account/YouScreen';
import { HistoryScreen } from '../screens/league/HistoryScreen';
import { HomeScreen } from '../screens/league/HomeScreen';
import { MyRunsScreen } from '../screens/runs/MyRunsScreen';
import { spacing, type ColorName } from '../theme';
import { playSelectionHaptic } from '../utils/haptics';
import type { TabParams } from './routeParams';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 60;

function getTabColor(isFocused: boolean): ColorName {
  return isFocused ? 'textPrimary' : 'textCaption';
}

function buildTabOptions(
  title: string,
  icon: 'home' | 'footsteps' | 'stats-chart' | 'person',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarLabel: ({ focused }) => (
      <AppText variant="tag" color={getTabColor(focused)} maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
    ),
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={getTabColor(focused)} />
    ),
  };
}

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={buildTabOptions(t('common.tabs.home'), 'home')}
      />
      <Tabs.Screen
        name="MyRuns"
        component={MyRunsScreen}
        options={buildTabOptions(t('common.tabs.runs'), 'footsteps')}
      />
      <Tabs.Screen
        name="History"
        component={HistoryScreen}
        options={buildTabOptions(t('common.tabs.history'), 'stats-chart')}
      />
      <Tabs.Screen
        name="You"
        component={YouScreen}
        options={buildTabOptions(t('common.tabs.you'), 'person')}
      />
    </Tabs.Navigator>
  );
}
