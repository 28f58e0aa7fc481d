import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import styled from 'styled-components/native';
import type { Tone } from '../../theme/themes';
import { Notice } from './Notice';

/** Keeps the toast below the header, so that Back and Save stay reachable. */
const HEADER_CLEARANCE = 60;

const Floating = styled.View`
  align-self: stretch;
  margin: 0px ${({ theme }) => theme.screenMargin}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  box-shadow: ${({ theme }) => theme.shadows.raised};
`;

function renderToast(tone: Tone, message?: string) {
  if (!message) return null;
  return (
    <Floating role="alert">
      <Notice tone={tone} message={message} />
    </Floating>
  );
}

const config: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && renderToast('good', text1),
  error: ({ text1, isVisible }) => isVisible && renderToast('danger', text1),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={config} topOffset={insets.top + HEADER_CLEARANCE} />;
}
