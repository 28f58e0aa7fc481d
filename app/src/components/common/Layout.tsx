import styled from 'styled-components/native';

type Gap = 0 | 2 | 4 | 8 | 12 | 16 | 20;
type Alignment = 'flex-start' | 'center' | 'flex-end' | 'stretch' | 'baseline';

export const Column = styled.View<{ $gap?: Gap; $align?: Alignment }>`
  gap: ${({ $gap = 12 }) => $gap}px;
  align-items: ${({ $align = 'stretch' }) => $align};
`;

export const Row = styled.View<{
  $gap?: Gap;
  $align?: Alignment;
  $justify?: 'flex-start' | 'center' | 'flex-end' | 'space-between';
  $wrap?: boolean;
}>`
  flex-direction: row;
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  gap: ${({ $gap = 8 }) => $gap}px;
  align-items: ${({ $align = 'center' }) => $align};
  justify-content: ${({ $justify = 'flex-start' }) => $justify};
`;

/** Takes its `$weight` of the remaining space in a Row or Column. */
export const Fill = styled.View<{ $gap?: Gap; $weight?: number }>`
  flex-grow: ${({ $weight = 1 }) => $weight};
  flex-shrink: 1;
  flex-basis: 0px;
  gap: ${({ $gap = 0 }) => $gap}px;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.hairline};
`;
