import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useAppNavigation } from '../../navigation/routes';
import { Fill, Row, Text, Touchable } from '../common';

const Surface = styled.View`
  overflow: hidden;
  padding: 16px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.brand};
`;

export function ScanReceiptCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('ScanReceipt')}>
      <Surface>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id="scanCardGradient" x1="0" y1="0" x2="1" y2="1">
                <Stop offset="0" stopColor={colors.brand} />
                <Stop offset="1" stopColor={colors.brandGradientEnd} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#scanCardGradient)" />
          </Svg>
        </View>
        <Row $gap={12}>
          <ScanLine size={32} color={colors.onBrand} />
          <Fill>
            <Text variant="heading" color="onBrand">
              {t('common.create.receipt')}
            </Text>
            <Text color="onBrand">{t('home.scanHint')}</Text>
          </Fill>
          <ChevronRight size={20} color={colors.onBrand} />
        </Row>
      </Surface>
    </Touchable>
  );
}
