import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppBar } from '../../components/layout/AppBar';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { THEMES } from '../../theme/themes';

interface PhotoFrameProps {
  title: string;
  bottomBar?: ReactNode;
  children: ReactNode;
}

/** A screen that is dark in both themes, so that nothing competes with the picture. */
export function PhotoFrame({
  title,
  bottomBar,
  children,
}: PhotoFrameProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ThemeProvider mode="dark">
      <ScreenFrame
        appBar={<AppBar title={title} onBack={navigation.goBack} />}
        bottomBar={bottomBar}
      >
        <View style={STAGE_STYLE}>{children}</View>
      </ScreenFrame>
    </ThemeProvider>
  );
}

const STAGE_STYLE = {
  flex: 1,
  overflow: 'hidden',
  backgroundColor: THEMES.dark.colors.bar,
} as const;
