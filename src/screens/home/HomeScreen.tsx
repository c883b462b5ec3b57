import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  RootScreenProps,
  RootStackParamList,
} from '../../app/navigation/types';
import { AppBar } from '../../components/layout/AppBar';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { InterruptedLoadPanel } from '../../components/models/InterruptedLoadPanel';
import { ModelPickerSheet } from '../../components/models/ModelPickerSheet';
import { ClocheLogo } from '../../components/visual/ClocheLogo';
import { useAppContext } from '../../hooks/useAppContext';
import { isModelUsable } from '../../services/models/modelList';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import type { Task } from '../../types/model';
import { HomeBanner } from './HomeBanner';
import { RecommendationCard } from './RecommendationCard';
import { TileGrid } from './TileGrid';

const TASK_ROUTES = {
  skills: 'AgentSkills',
  chat: 'Chat',
  image: 'AskImage',
  audio: 'AudioScribe',
  promptLab: 'PromptLab',
  actions: 'MobileActions',
  garden: 'TinyGarden',
} as const satisfies Record<Task, keyof RootStackParamList>;

export function HomeScreen({
  navigation,
}: RootScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation('home');
  const { isWide } = useBreakpoint();
  const { services, stores } = useAppContext();
  const [picker, setPicker] = useState<{ task: Task; isOpen: boolean }>({
    task: 'chat',
    isOpen: false,
  });

  function openTask(task: Task): void {
    const { models } = stores.models.getState();
    if (
      models.some(model =>
        isModelUsable(model, task, services.device.totalMemoryBytes),
      )
    ) {
      setPicker({ task, isOpen: true });
    } else {
      navigation.navigate(TASK_ROUTES[task]);
    }
  }

  function closePicker(): void {
    setPicker({ task: picker.task, isOpen: false });
  }

  function openPickedTask(): void {
    closePicker();
    navigation.navigate(TASK_ROUTES[picker.task]);
  }

  return (
    <ScreenFrame
      hasGrid
      appBar={
        <AppBar
          title={t('appName')}
          overline={t('tagline')}
          leading={<ClocheLogo />}
          actions={[
            {
              icon: Settings,
              label: t('settings'),
              onPress: () => navigation.navigate('Settings'),
            },
          ]}
        />
      }
    >
      <ScreenScroll contentContainerStyle={styles.content}>
        <InterruptedLoadPanel />
        <View style={[styles.panels, isWide && styles.row]}>
          <HomeBanner isLoadStatusVisible={!picker.isOpen} />
          <RecommendationCard />
        </View>
        <TileGrid
          onOpenTask={openTask}
          onOpenModels={() => navigation.navigate('Models')}
        />
      </ScreenScroll>
      <ModelPickerSheet
        {...picker}
        onLoaded={openPickedTask}
        onClose={closePicker}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  panels: { gap: SPACING.md },
  row: { flexDirection: 'row' },
});
