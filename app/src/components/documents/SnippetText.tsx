import type { Snippet } from '@treuva/domain/search/snippet';
import { Fragment } from 'react';
import styled from 'styled-components/native';
import { Text } from '../common';

const Highlight = styled.Text`
  font-family: ${({ theme }) => theme.fonts.semibold};
  color: ${({ theme }) => theme.colors.text};
  background-color: ${({ theme }) => `${theme.tones.attention.icon}47`};
`;

export function SnippetText({ snippet: { text, highlights } }: { snippet: Snippet }) {
  return (
    <Text color="secondary" numberOfLines={3}>
      {highlights.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(highlights[index - 1]?.end, start)}
          <Highlight testID="search-highlight">{text.slice(start, end)}</Highlight>
        </Fragment>
      ))}
      {text.slice(highlights.at(-1)?.end)}
    </Text>
  );
}
