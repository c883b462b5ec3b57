import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParamList = {
  Home: undefined;
  Chat: undefined;
  AskImage: undefined;
  Camera: undefined;
  PhotoViewer: { imageUri: string };
  AudioScribe: undefined;
  PromptLab: undefined;
  AgentSkills: undefined;
  SkillList: undefined;
  MobileActions: undefined;
  TinyGarden: undefined;
  Models: undefined;
  Benchmark: { modelId: string };
  Settings: undefined;
  NetworkActivity: undefined;
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this global namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
