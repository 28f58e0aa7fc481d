/** Keeps the first spelling of tags that differ only in case. */
export function deduplicateTags(tags: string[]): string[] {
  const lowerCaseTags = tags.map(tag => tag.toLowerCase());
  return tags.filter((tag, index) => lowerCaseTags.indexOf(tag.toLowerCase()) === index);
}
