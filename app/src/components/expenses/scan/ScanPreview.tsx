import { use, useEffect, useState } from 'react';
import { Animated, Image, Platform } from 'react-native';
import styled from 'styled-components/native';
import { ReducedMotionContext } from '../../../hooks/useEntranceAnimation';

const FRAME_HEIGHT = 340;
const BEAM_HEIGHT = 48;
const SWEEP_DURATION_MS = 1800;

const Frame = styled.View`
  height: ${FRAME_HEIGHT}px;
  overflow: hidden;
  padding: 16px;
  border-radius: ${({ theme }) => theme.radius.sheet}px;
  background-color: ${({ theme }) => theme.colors.hairline};
`;

const Beam = styled.View`
  height: ${BEAM_HEIGHT}px;
  border-bottom-width: 3px;
  border-color: ${({ theme }) => theme.tones.brand.icon};
  background-color: ${({ theme }) => `${theme.tones.brand.icon}1F`};
`;

function SweepingBeam() {
  const [translateY] = useState(() => new Animated.Value(-BEAM_HEIGHT));
  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(translateY, {
        toValue: FRAME_HEIGHT,
        duration: SWEEP_DURATION_MS,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [translateY]);
  return (
    <Animated.View
      style={{ position: 'absolute', top: 0, left: 0, right: 0, transform: [{ translateY }] }}
    >
      <Beam />
    </Animated.View>
  );
}

/** Shows the receipt while it is uploaded and read. */
export function ScanPreview({ imageUri }: { imageUri: string | undefined }) {
  const isMotionReduced = use(ReducedMotionContext);
  return (
    <Frame aria-hidden>
      {imageUri ? (
        <Image source={{ uri: imageUri }} resizeMode="contain" style={{ flex: 1 }} />
      ) : null}
      {!isMotionReduced && <SweepingBeam />}
    </Frame>
  );
}
