declare module '*.css';

declare module 'react-native-web' {
  /** A DOM element that takes React Native's styles. */
  export function unstable_createElement(tag: string, props: object): React.ReactElement;
}
