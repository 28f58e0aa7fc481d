import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  /** Text or an element such as <Amount>. The row is left out if this is empty. */
  children: ReactNode;
  isTotal?: boolean;
}

const Container = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  row-gap: 4px;
  column-gap: 16px;
`;

/** A label on the left and its value on the right. A value that does not fit moves below. */
export function DetailRow({ label, children, isTotal = false }: DetailRowProps) {
  if (!children) return null;
  return (
    <Container>
      <Text variant={isTotal ? 'heading' : 'body'} color={isTotal ? 'default' : 'secondary'}>
        {label}
      </Text>
      {typeof children === 'string' ? <Text selectable>{children}</Text> : children}
    </Container>
  );
}
