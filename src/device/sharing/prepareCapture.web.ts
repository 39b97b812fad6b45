const FONT_URL_PATTERN = /url\("(.+?)"\)/;
const IGNORE_ATTRIBUTE = 'data-html2canvas-ignore';

function isFontRule(rule: CSSRule): boolean {
  return rule instanceof CSSFontFaceRule;
}

function isNetworkDependent(sheet: CSSStyleSheet): boolean {
  return sheet.href === null
    ? Array.from(sheet.cssRules).some(isFontRule)
    : sheet.href.startsWith(location.origin);
}

async function embedRule(rule: CSSRule): Promise<string> {
  const fontUrl = isFontRule(rule) ? FONT_URL_PATTERN.exec(rule.cssText)?.[1] : undefined;
  if (fontUrl === undefined) return rule.cssText;
  const response = await fetch(fontUrl, { cache: 'force-cache' });
  return rule.cssText.replace(fontUrl, URL.createObjectURL(await response.blob()));
}

/**
 * view-shot lays out a clone of the page, which would fetch every stylesheet and font again. This
 * gives the clone in-memory copies instead, so that a capture works offline.
 */
export async function prepareCapture(): Promise<void> {
  const sheets = Array.from(document.styleSheets).filter(isNetworkDependent);
  for (const { cssRules, ownerNode } of sheets) {
    if (!(ownerNode instanceof Element)) continue;
    const copy = document.createElement('style');
    copy.textContent = (await Promise.all(Array.from(cssRules, embedRule))).join('\n');
    ownerNode.after(copy);
    // `disabled` is not cloned, so the copy applies to the clone and not to the page.
    copy.disabled = true;
    ownerNode.setAttribute(IGNORE_ATTRIBUTE, '');
  }
  document.querySelectorAll('link').forEach((link) => link.setAttribute(IGNORE_ATTRIBUTE, ''));
}
