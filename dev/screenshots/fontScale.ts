import type { Page } from '@playwright/test';
import type { TextProps, TextStyle } from 'react-native';

const FONT_SCALE_PATTERN = /fontScale: 1,/g;
const TEXT_STYLE_PATTERN =
  /supportedProps\.style = \[[^;]*?(?:styles\.textClip|textAlign\s*\}),\s*props\.style/g;

/** Runs in the page. Scales a `Text` or `TextInput` as the phone does. */
function defineTextScaling(fontScale: number) {
  function getScaledTextStyle(props: TextProps): TextStyle | null {
    if (props.allowFontScaling === false) {
      return null;
    }
    const styles = [props.style as unknown].flat(Infinity);
    const style: TextStyle = Object.assign({}, ...styles);
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
    return {
      ...(style.fontSize && { fontSize: style.fontSize * scale }),
      ...(style.lineHeight && { lineHeight: style.lineHeight * scale }),
    };
  }
  Object.assign(globalThis, { getScaledTextStyle });
}

function replaceRequired(bundle: string, pattern: RegExp, replacement: string) {
  if (bundle.search(pattern) < 0) {
    throw new Error(`react-native-web no longer matches ${pattern}.`);
  }
  return bundle.replace(pattern, replacement);
}

/**
 * react-native-web fixes `fontScale` at 1 and ignores `maxFontSizeMultiplier`,
 * and has no setting for either, so the bundle is rewritten for this page.
 */
export async function emulateFontScale(
  page: Page,
  fontScale: number,
): Promise<void> {
  await page.addInitScript(defineTextScaling, fontScale);
  await page.route(/\.bundle/, async route => {
    const response = await route.fetch({ timeout: 0 });
    const bundle = replaceRequired(
      await response.text(),
      FONT_SCALE_PATTERN,
      `fontScale: ${fontScale},`,
    );
    const body = replaceRequired(
      bundle,
      TEXT_STYLE_PATTERN,
      '$&, globalThis.getScaledTextStyle(props)',
    );
    await route.fulfill({ response, body });
  });
}
