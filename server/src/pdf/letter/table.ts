import { PDF_COLORS, RULE_WIDTH } from '../document';
import { drawLines, sumLineHeights } from '../text';
import type { LetterTable } from './letter';
import {
  CONTENT_LEFT,
  CONTENT_RIGHT,
  ensureSpace,
  hasSpace,
  MAX_UNSPLIT_LINES,
  startPage,
  type PageFlow,
} from './pageFlow';
import { DESCRIPTION_LEFT, layOutTable, type RowLayout } from './tableLayout';

const ROW_PADDING = 3.5;

/** The part of a row that must be on one page: its figures and its first lines of text. */
function measureUnsplitHeight({ textLines, figures }: RowLayout): number {
  const cells = [textLines.slice(0, MAX_UNSPLIT_LINES), ...figures.map(figure => figure.lines)];
  return ROW_PADDING + Math.max(...cells.map(sumLineHeights));
}

function drawUnsplitPart(flow: PageFlow, row: RowLayout): void {
  const { document } = flow;
  const y = flow.y + ROW_PADDING;
  drawLines(document, row.positionLines, { x: CONTENT_LEFT, y });
  drawLines(document, row.textLines.slice(0, MAX_UNSPLIT_LINES), { x: DESCRIPTION_LEFT, y });
  for (const { lines, right } of row.figures) {
    drawLines(document, lines, { x: right, y, align: 'right' });
  }
  flow.y += measureUnsplitHeight(row);
}

function drawRule(flow: PageFlow, color: string): void {
  flow.y += ROW_PADDING;
  flow.document
    .moveTo(CONTENT_LEFT, flow.y)
    .lineTo(CONTENT_RIGHT, flow.y)
    .lineWidth(RULE_WIDTH)
    .stroke(color);
}

/** Repeats the headings on every page. A long description continues on the next page. */
export function drawTable(flow: PageFlow, table: LetterTable): void {
  const { headings, rows } = layOutTable(flow.document, table);
  const drawHeadings = () => {
    drawUnsplitPart(flow, headings);
    drawRule(flow, PDF_COLORS.text);
  };

  ensureSpace(
    flow,
    measureUnsplitHeight(headings) + ROW_PADDING + measureUnsplitHeight(rows[0] ?? headings),
  );
  drawHeadings();
  for (const row of rows) {
    if (!hasSpace(flow, measureUnsplitHeight(row))) {
      startPage(flow);
      drawHeadings();
    }
    drawUnsplitPart(flow, row);
    for (const line of row.textLines.slice(MAX_UNSPLIT_LINES)) {
      if (!hasSpace(flow, line.style.lineHeight)) {
        startPage(flow);
        drawHeadings();
        flow.y += ROW_PADDING;
      }
      flow.y = drawLines(flow.document, [line], { x: DESCRIPTION_LEFT, y: flow.y });
    }
    drawRule(flow, PDF_COLORS.hairline);
  }
}
