import postcss from 'postcss';
// Not listed in package.json, so that this is always the version that NativeWind pins.
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import tailwindcss, { type Config } from 'tailwindcss';

const tailwindConfig = jest.requireActual<Config>('../../tailwind.config');

/** Compiles `classNames` as Metro does for a phone. */
async function compileNativeRules(classNames: readonly string[]) {
  // NativeWind's preset selects its native plugins by this variable.
  process.env.NATIVEWIND_OS = 'ios';
  const config: Config = { ...tailwindConfig, content: [{ raw: classNames.join(' ') }] };
  const { css } = await postcss(tailwindcss(config)).process('@tailwind utilities;', {
    from: undefined,
  });
  return cssToReactNativeRuntime(css).rules ?? {};
}

/**
 * Returns those of `classNames` that a phone ignores in whole or in part, and those that make
 * NativeWind remount a view when they are added: variables, animations and containers.
 */
export async function findUnsupportedClasses(classNames: readonly string[]): Promise<string[]> {
  const ruleSets = await compileNativeRules(classNames);
  return classNames.filter((className) => {
    const ruleSet = ruleSets[className];
    if (!ruleSet?.n?.some((rule) => rule.d?.length)) return true;
    return Boolean(
      ruleSet.warnings?.length || ruleSet.variables || ruleSet.animation || ruleSet.container,
    );
  });
}
