import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import type { Tone } from '../../theme/themes';
import { Card } from './Card';
import { Fill } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Such as a compact <Button>. */
  action?: ReactNode;
}

const ICONS: Record<Tone, LucideIcon> = {
  brand: Info,
  neutral: Info,
  good: CircleCheck,
  attention: TriangleAlert,
  danger: CircleAlert,
};

const Strip = styled(Card)`
  flex-direction: row;
  align-items: center;
  padding: 12px;
  border-radius: ${({ theme }) => theme.radius.control}px;
`;

export function Notice({
  message,
  title,
  tone = 'brand',
  icon: Icon = ICONS[tone],
  action,
}: NoticeProps) {
  const { tones } = useTheme();
  return (
    <Strip $tone={tone}>
      <Icon size={20} color={tones[tone].icon} />
      <Fill>
        {title ? (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text color={tone}>{message}</Text>
      </Fill>
      {action}
    </Strip>
  );
}
