import { Redirect } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useSetting } from '@/hooks/settings';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.lists', icon: ListChecks },
  { routeName: 'journal', labelKey: 'tabs.journal', icon: BookOpen },
  { routeName: 'map', labelKey: 'tabs.map', icon: MapIcon },
  { routeName: 'stats', labelKey: 'tabs.stats', icon: ChartNoAxesColumn },
] as const;

// A frozen tab does not re-render while it is hidden.
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

// VoiceOver knows no `tab` or `tablist` role, and Android rejects `tabbar`.
const TAB_BAR_ROLE: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  function selectTab(routeName: string) {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View
        {...TAB_BAR_ROLE}
        collapsable={false}
        className="w-full max-w-content flex-row self-center"
      >
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={t(labelKey)}
              isSelected={isSelected}
              onPress={() => selectTab(routeName)}
              className="shrink grow items-center gap-0.5 pb-2 pt-1.5 active:opacity-70"
            >
              <View
                className={`rounded-full px-4 py-1 ${isSelected ? 'bg-primarySubtle' : 'bg-surface'}`}
              >
                <Icon icon={icon} color={color} size={22} strokeWidth={isSelected ? 2.3 : 1.7} />
              </View>
              <AppText variant="tab" color={color} align="center">
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabNavigator() {
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');
  if (!hasCompletedOnboarding) return <Redirect href="/welcome" />;
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={SCREEN_OPTIONS} />;
}
