import { StatusBar } from 'expo-status-bar';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { goBack, Gradient, IconButton, Ripples, Text } from '@/components/ui';
import { KeyboardAwareScrollView } from '@/components/ui/keyboard';
import { useColours } from '@/theme';

const COLUMN = 'w-full max-w-dialog self-center px-6';

function WaveEdge() {
  const { page } = useColours();
  return (
    <View aria-hidden className="-mb-px">
      <Svg width="100%" height={48} viewBox="0 0 400 48" preserveAspectRatio="none">
        <Path d="M0 12C90 44 170 30 240 16S360 4 400 22V48H0Z" fill={page} fillOpacity={0.25} />
        <Path d="M0 30C80 54 160 44 236 26S356 2 400 12V48H0Z" fill={page} />
      </Svg>
    </View>
  );
}

function Brand() {
  return (
    <View className={`${COLUMN} gap-1 pb-5 pt-12`}>
      <Image
        source={require('../../../assets/mark.png')}
        alt=""
        style={{ width: 56, height: 56 }}
      />
      <Text variant="figure" tone="white" className="pt-2">
        Survey Feedback
      </Text>
      <Text tone="white">Hear every answer. Fix what went wrong.</Text>
    </View>
  );
}

/** The frame of the signed-out screens. The `first` shows the brand; the others a way back. */
export function AuthFrame({ title, lead, first = false, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const heading = { role: 'heading', 'aria-level': 1, children: title };
  return (
    <View role="main" className="flex-1 bg-page">
      <StatusBar style="light" />
      <View className="bg-deep" style={{ height: top }} />
      <KeyboardAwareScrollView bottomOffset={72} keyboardShouldPersistTaps="handled">
        <Gradient>
          <Ripples />
          {first ? (
            <Brand />
          ) : (
            <View className={`${COLUMN} gap-1 pb-2 pt-2`}>
              <IconButton
                icon="arrow-left"
                label="Back"
                tone="white"
                onPress={goBack}
                className="-ml-3"
              />
              <Text variant="title" tone="white" {...heading} />
              <Text tone="white">{lead}</Text>
            </View>
          )}
          <WaveEdge />
        </Gradient>
        <View className={`${COLUMN} gap-4 pt-2`} style={{ paddingBottom: bottom + 24 }}>
          {first && <Text variant="title" {...heading} />}
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
