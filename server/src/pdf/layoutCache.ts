import type { Font, GlyphRun } from 'fontkit';

const MAX_CACHED_CHARACTERS = 100_000;

/**
 * Memoizes `font.layout()` across documents. PDFKit's own cache lasts for one document, so shaping
 * the same labels again would take half of each invoice's CPU time.
 */
export function addLayoutCache(font: Font): Font {
  const shapeText = font.layout.bind(font);
  const runs = new Map<string, GlyphRun>();
  let characterCount = 0;

  function getRun(text: string, featureTags: string[]): GlyphRun {
    const key = `${featureTags.join()}:${text}`;
    const cachedRun = runs.get(key);
    if (cachedRun) return cachedRun;

    if (characterCount > MAX_CACHED_CHARACTERS) {
      runs.clear();
      characterCount = 0;
    }
    const features = Object.fromEntries(featureTags.map(tag => [tag, true]));
    // Inter's contextual alternates are slow, and would print "3x4" and "->" other than typed.
    const run = shapeText(text, { calt: false, ...features });
    runs.set(key, run);
    characterCount += text.length;
    return run;
  }

  return Object.assign(font, {
    layout(text: string, featureTags: string[] = []): GlyphRun {
      const run = getRun(text, featureTags);
      // PDFKit scales the positions in place, so each call gets a copy.
      const positions = run.positions.map(position => ({ ...position }));
      return Object.create(run, { positions: { value: positions } }) as GlyphRun;
    },
  });
}
