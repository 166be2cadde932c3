import { getTallLineHeight, type TextVariant, TYPOGRAPHY } from '@/theme/fonts';

import type { FakeAccessibilityMonitor } from '../accessibilityMonitor.fake';

/** Chromium on Linux otherwise falls back to a Grantha font that holds only a few Tamil letters. */
const SYSTEM_FONT_FAMILIES = `-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, 'Noto Sans Tamil', sans-serif`;

/** React Native mirrors text and placeholders in a right-to-left layout and draws no focus ring on inputs. */
const STATIC_RULES = `
  html[dir='rtl'] .text-left { text-align: right; }
  html[dir='rtl'] .text-right { text-align: left; }
  html[dir='rtl'] :placeholder-shown { direction: rtl; }
  html [dir='auto'] { font-family: ${SYSTEM_FONT_FAMILIES}; }
  input, textarea { outline: none; }
`;

function createFontScaleRules(fontScale: number): string {
  return Object.entries(TYPOGRAPHY)
    .map(([variant, { size, lineHeight, maxScale }]) => {
      const scale = Math.min(fontScale, maxScale);
      const tallLineHeight = getTallLineHeight(variant as TextVariant);
      return `
        html .text-${variant} { font-size: ${size * scale}px; line-height: ${lineHeight * scale}px; }
        html .text-${variant}[style*='line-height: ${tallLineHeight}px'] { line-height: ${tallLineHeight * scale}px !important; }
      `;
    })
    .join('\n');
}

/** Makes the page follow the fake's font scale as a phone would, and the fake follow reduced motion. */
export function imitatePhoneStyles(monitor: FakeAccessibilityMonitor): void {
  const styleElement = document.head.appendChild(document.createElement('style'));
  monitor.subscribe(() => {
    styleElement.textContent = STATIC_RULES + createFontScaleRules(monitor.getSettings().fontScale);
  });
  monitor.setSettings({
    isReduceMotionEnabled: matchMedia('(prefers-reduced-motion: reduce)').matches,
  });
}
