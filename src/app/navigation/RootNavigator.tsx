import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { MobileActionsScreen } from '../../screens/actions/MobileActionsScreen';
import { AudioScribeScreen } from '../../screens/audio/AudioScribeScreen';
import { BenchmarkScreen } from '../../screens/benchmark/BenchmarkScreen';
import { ChatScreen } from '../../screens/chat/ChatScreen';
import { TinyGardenScreen } from '../../screens/garden/TinyGardenScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { AskImageScreen } from '../../screens/image/AskImageScreen';
import { CameraScreen } from '../../screens/image/CameraScreen';
import { PhotoViewerScreen } from '../../screens/image/PhotoViewerScreen';
import { ModelsScreen } from '../../screens/models/ModelsScreen';
import { PromptLabScreen } from '../../screens/promptLab/PromptLabScreen';
import { LicensesScreen } from '../../screens/settings/LicensesScreen';
import { NetworkActivityScreen } from '../../screens/settings/NetworkActivityScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { AgentSkillsScreen } from '../../screens/skills/AgentSkillsScreen';
import { SkillListScreen } from '../../screens/skills/SkillListScreen';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** `getComponent` lets Metro's inline requires evaluate a screen's modules on its first visit. */
export function RootNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Home" getComponent={() => HomeScreen} />
      <Stack.Screen name="Chat" getComponent={() => ChatScreen} />
      <Stack.Screen name="AskImage" getComponent={() => AskImageScreen} />
      <Stack.Screen name="Camera" getComponent={() => CameraScreen} />
      <Stack.Screen
        name="PhotoViewer"
        getComponent={() => PhotoViewerScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="AudioScribe" getComponent={() => AudioScribeScreen} />
      <Stack.Screen name="PromptLab" getComponent={() => PromptLabScreen} />
      <Stack.Screen name="AgentSkills" getComponent={() => AgentSkillsScreen} />
      <Stack.Screen name="SkillList" getComponent={() => SkillListScreen} />
      <Stack.Screen
        name="MobileActions"
        getComponent={() => MobileActionsScreen}
      />
      <Stack.Screen name="TinyGarden" getComponent={() => TinyGardenScreen} />
      <Stack.Screen name="Models" getComponent={() => ModelsScreen} />
      <Stack.Screen name="Benchmark" getComponent={() => BenchmarkScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen
        name="NetworkActivity"
        getComponent={() => NetworkActivityScreen}
      />
      <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
    </Stack.Navigator>
  );
}
