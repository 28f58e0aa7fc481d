import { MAX_STATEMENT_DEPTH } from '@treuva/domain/contract/bank';
import { ApiError } from '@treuva/domain/errors/apiError';
import { XMLParser } from 'fast-xml-parser';

/** An element without attributes or children is its text. */
export type XmlNode = string | { [name: string]: XmlNode | XmlNode[] | undefined };

const MAX_TEXT_LENGTH = 500;

const parser = new XMLParser({
  removeNSPrefix: true,
  // Parsed as numbers, references would lose their leading zeros and amounts their exactness.
  parseTagValue: false,
  ignoreAttributes: name => name !== 'Ccy',
  attributeNamePrefix: '@',
  // Enables numeric character references such as &#252;.
  htmlEntities: true,
  maxNestedTags: MAX_STATEMENT_DEPTH,
});

export function parseXml(text: string): XmlNode {
  if (/<!DOCTYPE/i.test(text)) throw new ApiError('camt_has_doctype');
  try {
    return parser.parse(text, { allowBooleanAttributes: false }) as XmlNode;
  } catch {
    throw new ApiError('camt_malformed', { maxDepth: MAX_STATEMENT_DEPTH });
  }
}

/** `path` is a list of element names such as `NtryDtls/TxDtls`. Any of them may repeat. */
export function findNodes(parent: XmlNode, path: string): XmlNode[] {
  let nodes = [parent];
  for (const name of path.split('/')) {
    nodes = nodes.flatMap<XmlNode>(node => (typeof node === 'string' ? [] : (node[name] ?? [])));
  }
  return nodes;
}

/** Returns one bounded line without the control characters and surrogates that jsonb rejects. */
export function normalizeText(text: string): string {
  return text
    .slice(0, MAX_TEXT_LENGTH)
    .normalize()
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

export function findTexts(parent: XmlNode, ...paths: string[]): string[] {
  return paths
    .flatMap(path => findNodes(parent, path))
    .map(node => (typeof node === 'string' ? node : node['#text']))
    .filter(text => typeof text === 'string')
    .map(normalizeText)
    .filter(Boolean);
}

/** Returns the text at the first of `paths` that has one. */
export function findText(parent: XmlNode, ...paths: string[]): string | null {
  return findTexts(parent, ...paths)[0] ?? null;
}
