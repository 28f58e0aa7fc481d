import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Such as a compact link <Button>. */
  action?: ReactNode;
  children: ReactNode;
}

const Container = styled.View`
  gap: 8px;
  margin-top: 4px;
`;

/** A heading above one or more cards. */
export function Section({ title, action, children }: SectionProps) {
  return (
    <Container>
      <Row $justify="space-between">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Container>
  );
}
