import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useDirection } from '../components/ui';
import { mediaColors, useTheme, type Theme } from '../theme';
import * as screens from './lazyScreens';
import type { StackRoutes } from './routes';
import { renderMediaScreenLayout, renderScreenLayout } from './screenLayouts';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** A back swipe would compete with drawing, panning and zooming. */
const DRAWING_OPTIONS: NativeStackNavigationOptions = { gestureEnabled: false };

const MEDIA_OPTIONS: NativeStackNavigationOptions = {
  ...DRAWING_OPTIONS,
  animation: 'fade',
  contentStyle: { backgroundColor: mediaColors.background },
};

function createNavigationTheme({
  colorScheme,
  colors,
}: Theme): NavigationTheme {
  const base = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: colors.background } };
}

/** Screens draw their own app bar, because the native header cannot change direction while the app runs. */
export function AppNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const direction = useDirection();
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={direction}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, animation }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="RecordEditor" component={screens.RecordEditor} />
        <Stack.Screen
          name="VoiceNoteRecorder"
          component={screens.VoiceNoteRecorder}
        />
        <Stack.Screen
          name="SignaturePad"
          component={screens.SignaturePad}
          options={DRAWING_OPTIONS}
        />
        <Stack.Screen name="PdfPreview" component={screens.PdfPreview} />
        <Stack.Screen
          name="ReportRevisions"
          component={screens.ReportRevisions}
        />
        <Stack.Screen
          name="VisitReportList"
          component={screens.VisitReportList}
        />
        <Stack.Screen
          name="VisitReportEditor"
          component={screens.VisitReportEditor}
        />
        <Stack.Screen
          name="EquipmentDetail"
          component={screens.EquipmentDetail}
        />
        <Stack.Screen name="EquipmentForm" component={screens.EquipmentForm} />
        <Stack.Screen
          name="CustomerWorkspace"
          component={screens.CustomerWorkspace}
        />
        <Stack.Screen name="CustomerForm" component={screens.CustomerForm} />
        <Stack.Screen
          name="BusinessProfile"
          component={screens.BusinessProfile}
        />
        <Stack.Screen name="Upgrade" component={screens.Upgrade} />
        <Stack.Screen
          name="ReportDefaults"
          component={screens.ReportDefaults}
        />
        <Stack.Screen name="Backup" component={screens.Backup} />
        <Stack.Screen name="About" component={screens.About} />
        <Stack.Group
          screenLayout={renderMediaScreenLayout}
          screenOptions={MEDIA_OPTIONS}
        >
          <Stack.Screen name="Camera" component={screens.Camera} />
          <Stack.Screen name="PhotoViewer" component={screens.PhotoViewer} />
          <Stack.Screen
            name="PhotoAnnotator"
            component={screens.PhotoAnnotator}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
