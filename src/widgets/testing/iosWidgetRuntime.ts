import { buildSync } from 'esbuild';
import { dirname, join } from 'node:path';
import { type Context, createContext, runInContext } from 'node:vm';

export interface IosWidgetNode {
  type: string;
  props: {
    text?: string;
    modifiers?: Record<string, unknown>[];
    children?: unknown;
  };
}

const BUNDLE_DIRECTORY = join(dirname(require.resolve('expo-widgets/package.json')), 'bundle');

/** The substitutions in the extension's Metro config, which leaves other native packages empty. */
const STUB_FILE_NAMES: Record<string, string> = {
  expo: 'expo-stub.ts',
  'expo-modules-core': 'expo-modules-core-stub.ts',
  react: 'react-stub.ts',
  'react/jsx-runtime': 'jsx-runtime-stub.ts',
  'react-native': 'react-native-stub.ts',
};

/** Runs one file of the extension's own JavaScript in `context`, and returns its exports. */
function loadRuntimeModule(fileName: string, context: Context): unknown {
  const { outputFiles } = buildSync({
    entryPoints: [join(BUNDLE_DIRECTORY, fileName)],
    bundle: true,
    write: false,
    format: 'cjs',
    logLevel: 'silent',
    jsx: 'automatic',
    tsconfigRaw: {},
    external: [...Object.keys(STUB_FILE_NAMES), 'react-native-*'],
  });
  const source = outputFiles.map((file) => file.text).join('');
  const module = { exports: {} };
  runInContext(`(module, require) => {${source}}`, context)(module, createStubLoader(context));
  return module.exports;
}

function createStubLoader(context: Context) {
  const exportsByName = new Map<string, unknown>();
  return (packageName: string) => {
    const stubFileName = STUB_FILE_NAMES[packageName];
    if (!exportsByName.has(packageName)) {
      exportsByName.set(packageName, stubFileName ? loadRuntimeModule(stubFileName, context) : {});
    }
    return exportsByName.get(packageName);
  };
}

function flattenNodes(node: unknown): IosWidgetNode[] {
  if (Array.isArray(node)) return node.flatMap(flattenNodes);
  if (typeof node !== 'object' || node === null) return [];
  const widgetNode = node as IosWidgetNode;
  return [widgetNode, ...flattenNodes(widgetNode.props.children)];
}

/** Evaluates `layout` in an empty context, as the extension does. Nodes are returned root first. */
export function createIosWidgetRenderer(layout: unknown) {
  const context = createContext();
  loadRuntimeModule('index.ts', context);
  runInContext(`globalThis.__expoWidgetLayout = (${String(layout)})`, context);
  return (props: object, environment: object): IosWidgetNode[] =>
    flattenNodes(context.__expoWidgetRender(props, environment));
}
