// The JSX transform imports this for an element whose `key` follows a spread.
export { createElement } from 'nativewind';
