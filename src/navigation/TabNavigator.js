import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "../components/ui/Icon";
import { FONT_FAMILIES } from "../constants/textStyles";
import HistoryTab from "../screens/HistoryTab";
import MonthTab from "../screens/MonthTab";
import SettingsTab from "../screens/SettingsTab";
import TodayTab from "../screens/TodayTab";
import useTheme from "../store/useTheme";

const Tabs = createBottomTabNavigator();

const BAR_HEIGHT = 60;

const TABS = [
  { name: "Today", icon: "today", component: TodayTab },
  { name: "Month", icon: "calendar", component: MonthTab },
  { name: "History", icon: "stats-chart", component: HistoryTab },
  { name: "Settings", icon: "settings", component: SettingsTab },
];

function renderTabIcon(icon, isFocused) {
  return isFocused ? (
    <Icon name={icon} size={24} color="tabActive" />
  ) : (
    <Icon name={`${icon}-outline`} size={24} color="tabInactive" />
  );
}

export default function TabNavigator() {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  // The background shows behind the bar's rounded corners, where the screen's gradient ends.
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.backgroundGradient[1] },
  };
  const screenOptions = {
    headerShown: false,
    freezeOnBlur: true,
    tabBarActiveTintColor: colors.tabActive,
    tabBarInactiveTintColor: colors.tabInactive,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: "below-icon",
    tabBarLabelStyle: styles.label,
    tabBarStyle: [
      styles.bar,
      { height: BAR_HEIGHT + insets.bottom, backgroundColor: colors.tabBar },
    ],
  };
  return (
    <View style={[styles.container, { backgroundColor: theme.colors.background }]}>
      <NavigationContainer theme={theme}>
        <Tabs.Navigator screenOptions={screenOptions}>
          {TABS.map(({ name, icon, component }) => (
            <Tabs.Screen
              key={name}
              name={name}
              component={component}
              options={{
                tabBarAccessibilityLabel: `${name} tab`,
                tabBarIcon: ({ focused }) => renderTabIcon(icon, focused),
              }}
            />
          ))}
        </Tabs.Navigator>
      </NavigationContainer>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  bar: { paddingTop: 4, borderTopWidth: 0, borderTopLeftRadius: 22, borderTopRightRadius: 22 },
  label: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontWeight: "normal",
    fontSize: 11.5,
    lineHeight: 15,
  },
});
