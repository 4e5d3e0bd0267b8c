import '@/theme/global.css';
// Asks the system at once, so that the first screen knows whether it may move.
import '@/theme/animations/reduced-motion';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { may } from '@domain/roles';
import { DataProvider } from '@/components/data-provider';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { useSession } from '@/stores/session';
import { ThemeScope, useColours, useScheme } from '@/theme';
import { FONTS } from '@/theme/fonts';

export { ErrorBoundary } from '@/components/ui/error-boundary';

SplashScreen.preventAutoHideAsync();

const SIGNED_OUT_ROUTES = ['sign-in', 'sign-up', 'join', 'reset'];

/** A route closes as soon as the member loses the ability that it is listed under. */
const ROUTES_NEEDING = {
  work: [
    '(tabs)',
    'ticket/[id]',
    'ticket/answers',
    'settings/my-sites',
    'settings/profile',
    'settings/email',
    'settings/password',
    'settings/notifications',
    'settings/delete-data',
  ],
  monitor: ['trend', 'ticket-figures', 'response/[id]'],
  manageTickets: ['ticket/new', 'ticket/edit'],
  administer: [
    'settings/organisation',
    'settings/delete-organisation',
    'settings/integrations',
    'settings/import',
    'settings/sites/index',
    'settings/sites/new',
    'settings/sites/many',
    'settings/sites/[id]',
    'settings/regions/index',
    'settings/regions/new',
    'settings/regions/sites',
    'settings/regions/[id]',
    'settings/surveys/index',
    'settings/surveys/new',
    'settings/surveys/edit',
    'settings/surveys/form',
    'settings/surveys/[id]',
    'settings/rules/index',
    'settings/rules/new',
    'settings/rules/[id]',
    'settings/members/index',
    'settings/members/invites',
    'settings/members/invite',
  ],
};

const screensOf = (names) => names.map((name) => <Stack.Screen key={name} name={name} />);

function Routes() {
  const restoring = useSession((session) => session.status === 'restoring');
  const member = useSession((session) => (session.token ? session.member : null));
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const ready = !restoring && (fontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (ready) SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={!member}>{screensOf(SIGNED_OUT_ROUTES)}</Stack.Protected>
      {Object.entries(ROUTES_NEEDING).map(([ability, names]) => (
        <Stack.Protected key={ability} guard={Boolean(member) && may(member, ability)}>
          {screensOf(names)}
        </Stack.Protected>
      ))}
    </Stack>
  );
}

export default function RootLayout() {
  const { page } = useColours();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
      <KeyboardProvider>
        <ThemeScope className="flex-1 bg-page">
          <StatusBar style="auto" />
          <DataProvider>
            <Routes />
          </DataProvider>
        </ThemeScope>
      </KeyboardProvider>
    </ThemeProvider>
  );
}
