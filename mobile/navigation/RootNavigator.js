import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import SignInScreen from '../screens/auth/SignInScreen.js';
import ProfileEditScreen from '../screens/profile/ProfileEditScreen.js';
import { useSessionStore } from '../stores/sessionStore.js';
import { colors } from '../styles/theme.js';
import { MEMBER_SCREENS } from './memberScreens.js';
import { navigationRef } from './navigationRef.js';

const Stack = createNativeStackNavigator();
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, border: colors.border },
};

const VISITOR_SCREENS = { SignIn: SignInScreen };
const SETUP_SCREENS = { ProfileSetup: ProfileEditScreen };

function selectScreens({ token, user }) {
  if (!token) return VISITOR_SCREENS;
  return user.isProfileComplete ? MEMBER_SCREENS : SETUP_SCREENS;
}

// Screens have no `getId`: it lets `navigate` reorder the stack, which the native stack cannot do.
export default function RootNavigator() {
  const screens = useSessionStore(selectScreens);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
