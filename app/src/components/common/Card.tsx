import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import type { Tone } from '../../theme/themes';
import { Divider } from './Layout';

/** White with a shadow, or flat in the tint of `$tone`. Wrap it in <Touchable> to make it a link. */
export const Card = styled.View<{ $tone?: Tone }>`
  gap: 12px;
  padding: 16px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border-width: 1px;
  border-color: ${({ theme, $tone }) => ($tone ? `${theme.tones[$tone].icon}2E` : theme.colors.card)};
  background-color: ${({ theme, $tone }) => ($tone ? theme.tones[$tone].tint : theme.colors.card)};
  box-shadow: ${({ theme, $tone }) => ($tone ? 'none' : theme.shadows.card)};
`;

const GroupCard = styled(Card)`
  gap: 0px;
  padding: 2px 16px;
`;

/** Puts a hairline between its children. */
export function DividedRows({ children }: { children: ReactNode }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

/** A card of <ListRow>s. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <GroupCard>
      <DividedRows>{children}</DividedRows>
    </GroupCard>
  );
}
