declare module '@env' {
  export const API_BASE_URL: string;
}

/** React Native provides this global, but its types omit it. */
declare function requestIdleCallback(
  callback: (deadline: unknown) => void,
): number;
