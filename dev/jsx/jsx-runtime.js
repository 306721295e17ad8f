// The preview's JSX runtime. react-native-web ignores `maxFontSizeMultiplier` and
// `allowFontScaling`, so this turns them into the --text-scale that multiplies each font size.
import * as runtime from 'nativewind/jsx-runtime';
import { Text, TextInput } from 'react-native';

function getTextScale({ allowFontScaling = true, maxFontSizeMultiplier }) {
  const maxScale = allowFontScaling ? maxFontSizeMultiplier : 1;
  return `min(var(--font-scale), ${maxScale || 'infinity'})`;
}

function addTextScale(type, props) {
  return type === Text || type === TextInput
    ? { ...props, style: [props.style, { '--text-scale': getTextScale(props) }] }
    : props;
}

export const { Fragment } = runtime;
export const jsx = (type, props, key) => runtime.jsx(type, addTextScale(type, props), key);
export const jsxs = (type, props, key) => runtime.jsxs(type, addTextScale(type, props), key);
