import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HOME_URL, OWN_PROFILE_URL } from '../api/accountApi.js';
import Icon from '../components/common/Icon.js';
import { useOfflinePrefetch } from '../hooks/useOfflinePrefetch.js';
import { useQuery } from '../hooks/useQuery.js';
import ChatsScreen from '../screens/chat/ChatsScreen.js';
import DiscoverScreen from '../screens/communities/DiscoverScreen.js';
import HomeScreen from '../screens/home/HomeScreen.js';
import WalletScreen from '../screens/wallet/WalletScreen.js';
import { usePreferenceStore } from '../stores/preferenceStore.js';
import { setCurrentUser } from '../stores/sessionStore.js';
import { colors, fonts } from '../styles/theme.js';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: 'Home', component: HomeScreen, icon: 'home', getBadgeCount: (home) => home.tasks.length },
  { name: 'Discover', component: DiscoverScreen, icon: 'compass' },
  { name: 'Wallet', component: WalletScreen, icon: 'wallet' },
  {
    name: 'Chats',
    component: ChatsScreen,
    icon: 'chatbubbles',
    getBadgeCount: (home) => home.unreadMessageCount,
  },
];

function useInvitationRedirect(navigation) {
  const communityId = usePreferenceStore((state) => state.invitedCommunityId);
  useEffect(() => {
    if (!communityId) return;
    navigation.push('CommunityDetail', { communityId });
    usePreferenceStore.setState({ invitedCommunityId: null });
  }, [communityId, navigation]);
}

/** Picks up profile changes made on another device. */
function useProfileSync() {
  const { data: user } = useQuery(OWN_PROFILE_URL);
  useEffect(() => {
    if (user) setCurrentUser(user);
  }, [user]);
}

export default function MainTabs({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { data: home } = useQuery(HOME_URL);
  useInvitationRedirect(navigation);
  useOfflinePrefetch(home);
  useProfileSync();

  function getTabOptions({ name, icon, getBadgeCount }) {
    const title = t(`tabs.${name}`);
    const count = home && getBadgeCount?.(home);
    return {
      title,
      tabBarBadge: count || undefined,
      tabBarAccessibilityLabel: count ? t('common.labelWithCount', { label: title, count }) : title,
      tabBarIcon: ({ focused, color }) => (
        <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
      ),
    };
  }

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.navy,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={getTabOptions(tab)}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.semiBold, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
  badge: {
    fontFamily: fonts.bold,
    fontSize: 12,
    color: colors.onNavy,
    backgroundColor: colors.red,
  },
});
