import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

const MAX_CLICK_DISTANCE_PX = 10;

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

  cancelClicksAfterDrags();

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

/** On a phone, a swipe cancels the press under it. With a mouse, the browser still clicks. */
function cancelClicksAfterDrags(): void {
  let pressX = 0;
  document.addEventListener('pointerdown', (event) => (pressX = event.clientX), true);
  document.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - pressX) > MAX_CLICK_DISTANCE_PX) {
        event.stopPropagation();
      }
    },
    true,
  );
}
