import type { ReactNode } from 'react';
import { Row } from './Layout';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  /** Text or an element such as <Amount>. The row is left out if this is empty. */
  children: ReactNode;
  isTotal?: boolean;
}

/** A label on the left and its value on the right. A value that does not fit moves below. */
export function DetailRow({ label, children, isTotal = false }: DetailRowProps) {
  if (!children) return null;
  return (
    <Row $justify="space-between" $gap={4} $wrap>
      <Text variant={isTotal ? 'heading' : 'body'} color={isTotal ? 'default' : 'secondary'}>
        {label}
      </Text>
      {typeof children === 'string' ? <Text selectable>{children}</Text> : children}
    </Row>
  );
}
