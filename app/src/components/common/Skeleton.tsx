import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Card } from './Card';
import { Column } from './Layout';

const Bar = styled.View<{ $widthPercent: number }>`
  width: ${({ $widthPercent }) => $widthPercent}%;
  height: 14px;
  border-radius: 7px;
  background-color: ${({ theme }) => theme.colors.hairline};
`;

export function Skeleton({ cardCount = 4 }: { cardCount?: number }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Bar $widthPercent={65} />
          <Bar $widthPercent={40} />
        </Card>
      ))}
    </Column>
  );
}
