import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useIsUnavailable } from '../../hooks/useIsOnline';
import type { Action } from '../../hooks/usePendingAction';
import { Button } from './Button';
import { Fill } from './Layout';
import { Notice } from './Notice';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { Text } from './Text';

interface EditorScreenProps extends Omit<ScreenFrameProps, 'header'> {
  /** Keep it to one or two words: it shares its row with two buttons. */
  title: string;
  /** Leave it out while the record is loading. */
  onSave?: Action;
  saveLabel?: string;
  /** True if `onSave` needs no server. Otherwise Save is disabled offline, with a notice. */
  worksOffline?: boolean;
}

/** Beyond this, the two buttons leave the title no room on a 360-point screen. */
const MAX_BAR_FONT_SCALE = 1.15;

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  padding: 6px ${({ theme }) => theme.screenMargin}px 6px 12px;
`;

/** Cancel, title and Save across the top. Use it with useDiscardGuard(). */
export function EditorScreen({
  title,
  onSave,
  saveLabel,
  worksOffline = false,
  children,
  ...frameProps
}: EditorScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnavailable = useIsUnavailable(!worksOffline);
  const header = (
    <Bar>
      <Button
        label={t('common.cancel')}
        variant="link"
        isCompact
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={() => navigation.goBack()}
      />
      <Fill>
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
      </Fill>
      <Button
        label={saveLabel ?? t('common.save')}
        isCompact
        maxFontScale={MAX_BAR_FONT_SCALE}
        disabled={!onSave || isUnavailable}
        onPress={() => onSave?.()}
      />
    </Bar>
  );
  return (
    <ScreenFrame header={header} {...frameProps}>
      {onSave && isUnavailable && <Notice tone="attention" message={t('common.offline.action')} />}
      {children}
    </ScreenFrame>
  );
}
