import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

let fontScale = 1;
let isInstalled = false;

/** Supplies the parts of React Native that react-native-web lacks. */
export function installBrowserShims(nextFontScale: number): void {
  fontScale = nextFontScale;
  if (isInstalled) return;
  isInstalled = true;

  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  addFontScaling(Text as unknown as ForwardRefComponent);
  addFontScaling(TextInput as unknown as ForwardRefComponent);

  // A phone draws neither a focus outline on inputs nor permanent scroll bars.
  const textContent = 'input, textarea { outline: none; } * { scrollbar-width: none; }';
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}

/** Applies the system text size and `maxFontSizeMultiplier`, as a phone does. */
function addFontScaling(component: ForwardRefComponent): void {
  const { render } = component;
  component.render = (props, ref) => {
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
    if (scale === 1) return render(props, ref);
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return render({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}
