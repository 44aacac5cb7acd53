import { html, type Html } from '../html/html.ts';
import { COLORS, FONT_FAMILY } from '../html/theme.ts';

type Link = { label: string; url: string };

export type EmailContent = {
  heading: string;
  paragraphs: string[];
  button?: Link;
  /** Small print under the card. */
  footer: string;
  footerLink?: Link;
};

// Mail clients ignore style sheets and flexbox, so the layout is tables with inline styles.
// prettier-ignore
function renderHtml({ heading, paragraphs, button, footer, footerLink }: EmailContent): Html {
  return html`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>${heading}</title>
</head>
<body style="margin:0;background:${COLORS.background}">
  <table role="presentation" width="100%" style="background:${COLORS.background}"><tr><td align="center" style="padding:16px 12px 40px">
    <table role="presentation" width="100%" cellspacing="0" style="max-width:480px;font:15px/22px ${FONT_FAMILY};color:${COLORS.textPrimary};word-break:break-word">
      <tr><td align="center" style="padding:16px 0 28px;font-size:20px;font-weight:700;letter-spacing:-0.4px">
        <span style="padding-bottom:4px;border-bottom:2px dashed ${COLORS.accent}">Hemline</span>
      </td></tr>
      <tr><td style="padding:32px 28px;border:1px solid ${COLORS.border};border-radius:20px;background:${COLORS.surface}">
        <h1 style="margin:0;font-size:26px;line-height:32px;letter-spacing:-0.5px">${heading}</h1>
        ${paragraphs.map((paragraph) => html`<p style="margin:12px 0 0;color:${COLORS.textSecondary}">${paragraph}</p>`)}
        ${button && html`<a href="${button.url}" style="display:block;margin-top:24px;padding:15px 24px;border-radius:16px;background:${COLORS.accent};color:${COLORS.textPrimary};font-size:16px;font-weight:700;text-align:center;text-decoration:none">${button.label}</a>`}
      </td></tr>
      <tr><td align="center" style="padding:20px 28px 0;font-size:13px;line-height:18px;color:${COLORS.textSecondary}">
        ${footer}
        ${footerLink && html`<a href="${footerLink.url}" style="color:${COLORS.textSecondary}">${footerLink.label}</a>`}
      </td></tr>
    </table>
  </td></tr></table>
</body>
</html>`;
}

function renderText({ heading, paragraphs, button, footer, footerLink }: EmailContent): string {
  const formatLink = (link?: Link): string[] => (link ? [`${link.label}:\n${link.url}`] : []);
  return [heading, ...paragraphs, ...formatLink(button), footer, ...formatLink(footerLink)].join('\n\n');
}

export function renderEmail(content: EmailContent): { text: string; html: string } {
  return { text: renderText(content), html: renderHtml(content).markup };
}
