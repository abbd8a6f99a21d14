import escapeHtml from 'escape-html';
import {BRAND_COLORS} from '../brand';

const {background, border, primary, primaryContainer, surface, textSecondary} =
  BRAND_COLORS;

/** A part of an e-mail in both formats. Every function here takes plain text and escapes it. */
export interface MailBlock {
  html: string;
  text: string;
}

type AmountRow = readonly [label: string, amount: string];

interface AmountTable {
  itemRows: readonly AmountRow[];
  chargeRows: readonly AmountRow[];
  totalRow: AmountRow;
}

export function createParagraph(text: string): MailBlock {
  return {html: `<p style="margin:0 0 20px">${escapeHtml(text)}</p>`, text};
}

export function createCodeBlock(code: string): MailBlock {
  const style = `margin:0 0 20px;padding:20px 8px;border-radius:12px;background:${primaryContainer};color:${primary};font:700 30px Menlo,Consolas,monospace;letter-spacing:5px;text-align:center`;
  return {html: `<p style="${style}">${escapeHtml(code)}</p>`, text: code};
}

export function createButton(label: string, url: string): MailBlock {
  const style = `display:block;padding:14px 24px;border-radius:16px;background:${primary};color:${surface};font-weight:700;text-align:center;text-decoration:none`;
  return {
    html: `<p style="margin:0 0 20px"><a href="${escapeHtml(url)}" style="${style}">${escapeHtml(label)}</a></p>`,
    text: `${label}: ${url}`,
  };
}

export function createPanel(
  title: string,
  lines: readonly string[],
): MailBlock {
  const titleStyle = `margin-bottom:4px;color:${textSecondary};font-size:11px;font-weight:700;letter-spacing:1px;text-transform:uppercase`;
  return {
    html: `<div style="margin:0 0 16px;padding:16px;border-radius:12px;background:${background}">
<div style="${titleStyle}">${escapeHtml(title)}</div>
${lines.map(escapeHtml).join('<br>\n')}
</div>`,
    text: [`${title}:`, ...lines].join('\n'),
  };
}

function renderAmountRows(
  rows: readonly AmountRow[],
  style: string,
): MailBlock {
  return {
    html: rows
      .map(
        ([label, amount]) =>
          `<tr><td style="${style}">${escapeHtml(label)}</td>
<td align="right" valign="top" style="${style};padding-left:16px;white-space:nowrap">${escapeHtml(amount)}</td></tr>`,
      )
      .join('\n'),
    text: rows.map(row => row.join(': ')).join('\n'),
  };
}

export function createAmountTable({
  itemRows,
  chargeRows,
  totalRow,
}: AmountTable): MailBlock {
  const sections = [
    renderAmountRows(
      itemRows,
      `padding:12px 0;border-bottom:1px solid ${border};font-weight:600`,
    ),
    renderAmountRows(chargeRows, `padding:8px 0 0;color:${textSecondary}`),
    renderAmountRows(
      [totalRow],
      `padding:12px 0 0;color:${primary};font-size:17px;font-weight:800`,
    ),
  ];
  return {
    html: `<table width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 24px;font-size:14px">
${sections.map(section => section.html).join('\n')}
</table>`,
    text: sections.map(section => section.text).join('\n\n'),
  };
}
