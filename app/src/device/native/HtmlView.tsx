import { WebView } from 'react-native-webview';
import { useTheme } from 'styled-components/native';
import type { HtmlViewProps } from '../device';

export function HtmlView({ html, label }: HtmlViewProps) {
  const { colors } = useTheme();
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      // A URL outside this list would be opened in the system browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      javaScriptEnabled={false}
      incognito
      style={{ backgroundColor: colors.page }}
    />
  );
}
