import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/common';
import { textStyles, fontFamilies } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { AnalyticsScreen } from '@/screens/analytics/AnalyticsScreen';
import { ChatListScreen } from '@/screens/chat/ChatListScreen';
import { InboxScreen } from '@/screens/mail/InboxScreen';
import { NotesScreen } from '@/screens/notes/NotesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { Tab } from './navigators';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 58;
const NARROW_WINDOW_WIDTH = 360;

const TAB_ICONS = {
  Chat: { selected: 'chatbubble-ellipses', unselected: 'chatbubble-ellipses-outline' },
  Inbox: { selected: 'file-tray', unselected: 'file-tray-outline' },
  Notes: { selected: 'document-text', unselected: 'document-text-outline' },
  Analytics: { selected: 'stats-chart', unselected: 'stats-chart-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
} satisfies Record<keyof TabParamList, { selected: IconName; unselected: IconName }>;

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;

  function getOptions(tabName: keyof TabParamList): BottomTabNavigationOptions {
    const { selected, unselected } = TAB_ICONS[tabName];
    return {
      headerShown: false,
      tabBarActiveTintColor: colors.primaryText,
      tabBarInactiveTintColor: colors.mutedText,
      tabBarAllowFontScaling: false,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: [styles.label, isNarrow && styles.narrowLabel],
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      tabBarIcon: ({ focused }) => (
        <Icon
          name={focused ? selected : unselected}
          color={focused ? 'primaryText' : 'mutedText'}
          size={24}
        />
      ),
    };
  }

  return (
    <Tab.Navigator screenOptions={({ route }) => getOptions(route.name)}>
      <Tab.Screen name="Chat" component={ChatListScreen} />
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Notes" component={NotesScreen} />
      <Tab.Screen name="Analytics" component={AnalyticsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { ...textStyles.caption, fontFamily: fontFamilies.medium },
  narrowLabel: { fontSize: 11 },
});
