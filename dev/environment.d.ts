interface ImportMeta {
  readonly env: { readonly EXPO_PUBLIC_API_URL?: string };
}

declare module '*?url' {
  const url: string;
  export default url;
}
