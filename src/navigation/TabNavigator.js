import {
  BottomTabBarHeightCallbackContext,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomNavigation, useTheme } from 'react-native-paper';

import { Touchable } from '../components/common/Touchable';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useReminder } from '../hooks/app/useReminder';
import { useBackupSchedule } from '../hooks/backup/useBackupSchedule';
import { HistoryScreen } from '../screens/HistoryScreen';
import { NoteListScreen } from '../screens/NoteListScreen';
import { ProfileScreen } from '../screens/ProfileScreen';

const Tab = createBottomTabNavigator();

const TABS = {
  History: {
    getComponent: () => HistoryScreen,
    labelKey: 'tabs.history',
    icon: 'clipboard-text-clock',
  },
  Notes: { getComponent: () => NoteListScreen, labelKey: 'tabs.notes', icon: 'note-text' },
  Profile: { getComponent: () => ProfileScreen, labelKey: 'tabs.profile', icon: 'account-circle' },
};

export function TabNavigator() {
  useReminder();
  useBackupSchedule();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TABS).map(([name, { getComponent }]) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}

function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  const { translateMessage } = useLocalizer();
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);
  const routes = state.routes.map(({ key, name }) => ({
    key,
    name,
    title: translateMessage(TABS[name].labelKey),
    focusedIcon: TABS[name].icon,
    unfocusedIcon: `${TABS[name].icon}-outline`,
  }));

  return (
    <View
      onLayout={(event) => setTabBarHeight(event.nativeEvent.layout.height)}
      style={[styles.tabBar, { borderColor: colors.outlineVariant }]}
    >
      <BottomNavigation.Bar
        navigationState={{ index: state.index, routes }}
        safeAreaInsets={insets}
        keyboardHidesNavigationBar={false}
        onTabPress={({ route }) => navigation.navigate(route.name)}
        getAccessibilityLabel={({ route }) => route.title}
        renderTouchable={({ key, route, ...touchableProps }) => (
          <Touchable
            key={key}
            role="tab"
            {...touchableProps}
            aria-selected={route === routes[state.index]}
          />
        )}
        activeColor={colors.onPrimaryContainer}
        activeIndicatorStyle={{ backgroundColor: colors.primaryContainer }}
        style={{ backgroundColor: colors.surface }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tabBar: { borderTopWidth: 1 },
});
