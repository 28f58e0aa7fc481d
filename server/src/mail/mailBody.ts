import type { Language } from '@treuva/domain/languages';
import escapeHtml from 'escape-html';

/** All values are plain text; renderMailBody() escapes them. */
export type MailBlock =
  | { type: 'paragraph'; text: string }
  | { type: 'highlight'; text: string }
  | { type: 'table'; rows: [label: string, value: string][] };

interface MailContent {
  language: Language;
  heading: string;
  blocks: MailBlock[];
}

const STYLES = {
  body: 'margin:0;padding:24px 12px;background:#F5F7FF',
  // Some mail clients drop the body's styles, so the card sets the font.
  card: 'max-width:520px;margin:0 auto;padding:24px 16px;background:#FFFFFF;border-radius:16px;overflow-wrap:anywhere;color:#111827;font:15px/22px Inter,Arial,sans-serif',
  heading: 'margin:0 0 16px;font-size:20px;line-height:28px;color:#1E5BAC',
  highlight:
    'margin:16px 0;padding:16px;background:#EFF6FF;border-radius:12px;font-size:28px;line-height:36px;font-weight:700;letter-spacing:4px;text-align:center',
  table:
    'width:100%;margin:16px 0;padding:8px 12px;background:#F5F7FF;border-radius:12px;font-size:14px',
  row: 'padding:4px 0',
  label: 'margin-right:12px;color:#4B5563',
  // A floated value that does not fit beside its label, such as an IBAN, moves to its own line.
  value: 'float:right;font-weight:600;text-align:right',
};

/** Matches `CHF 291.85` and `RE-00001`. */
const UNBREAKABLE_TEXT = /\bCHF [\d’]+\.\d\d|\b[A-Z]{1,10}-\d{1,10}/g;

function renderTextBlock(block: MailBlock): string {
  if (block.type !== 'table') return block.text;
  return block.rows.map(([label, value]) => `${label}: ${value}`).join('\n');
}

function renderHtmlText(text: string): string {
  return escapeHtml(text)
    .replace(UNBREAKABLE_TEXT, '<span style="white-space:nowrap">$&</span>')
    .replaceAll('\n', '<br>');
}

function renderHtmlRow([label, value]: [string, string]): string {
  const labelHtml = `<span style="${STYLES.label}">${escapeHtml(label)}</span>`;
  const valueHtml = `<span style="${STYLES.value}">${escapeHtml(value)}</span>`;
  return `<tr><td style="${STYLES.row}">${labelHtml} ${valueHtml}</td></tr>`;
}

function renderHtmlBlock(block: MailBlock): string {
  switch (block.type) {
    case 'paragraph':
      return `<p>${renderHtmlText(block.text)}</p>`;
    case 'highlight':
      return `<p style="${STYLES.highlight}">${escapeHtml(block.text)}</p>`;
    case 'table':
      return `<table style="${STYLES.table}">${block.rows.map(renderHtmlRow).join('')}</table>`;
  }
}

export function renderMailBody({ language, heading, blocks }: MailContent) {
  return {
    text: blocks.map(renderTextBlock).join('\n\n'),
    html: [
      `<!doctype html><html lang="${language}">`,
      '<head><meta name="viewport" content="width=device-width,initial-scale=1"></head>',
      `<body style="${STYLES.body}">`,
      `<div style="${STYLES.card}"><h1 style="${STYLES.heading}">${renderHtmlText(heading)}</h1>`,
      ...blocks.map(renderHtmlBlock),
      '</div></body></html>',
    ].join('\n'),
  };
}
